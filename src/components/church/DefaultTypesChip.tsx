import { EVENT_TYPES } from '@naqous/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useScheduleText } from '../../schedule/useScheduleText';
import { updateSettings, useSetting } from '../../settings/settingsStore';
import { Chip, MultiChoiceSheet } from '../ui';

/** Shows that the default prayer types filter this screen, and edits them. */
export function DefaultTypesChip({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t, formatEventType } = useScheduleText();
  const defaultTypes = useSetting('defaultTypes');
  const [isEditing, setIsEditing] = useState(false);
  const types = EVENT_TYPES.filter(type => defaultTypes.includes(type))
    .map(formatEventType)
    .join(t('common.listSeparator'));
  return (
    <>
      {defaultTypes.length > 0 && (
        <View style={[styles.line, style]}>
          <Chip
            label={t('home.soonest.filter', { types })}
            accessibilityLabel={t('home.soonest.changeFilter', { types })}
            trailingIcon={ChevronDown}
            isSelected
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
      <MultiChoiceSheet
        isVisible={isEditing}
        title={t('home.soonest.filterTitle')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: formatEventType(value),
        }))}
        values={defaultTypes}
        onChange={values => updateSettings({ defaultTypes: values })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row' },
});
