import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ChurchEntry } from '../../catalogue/catalogue';
import type { Travel } from '../../nearby/travel';
import { findNextOccurrence } from '../../schedule/findNextOccurrence';
import { toSchedule } from '../../schedule/occurrence';
import { useSetting } from '../../settings/settingsStore';
import { useNow } from '../../time/nowStore';
import { ChurchRow } from './ChurchRow';

interface NextServiceRowProps {
  entry: ChurchEntry;
  travel?: Travel;
  trailing?: ReactNode;
}

/** A `ChurchRow` that shows the next service of the default types and opens the church. */
export function NextServiceRow(props: NextServiceRowProps): ReactNode {
  const { church, denomination } = props.entry;
  const navigation = useNavigation();
  const now = useNow();
  const eventTypes = useSetting('defaultTypes');
  const schedule = toSchedule(church, denomination);
  return (
    <ChurchRow
      {...props}
      now={now}
      occurrence={findNextOccurrence(schedule, now, { eventTypes })}
      onPress={() =>
        navigation.navigate('ChurchDetail', { churchId: church.id })
      }
    />
  );
}
