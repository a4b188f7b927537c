import { fireEvent, screen } from '@testing-library/react-native';

/** Enters `YYYY-MM-DD` or `HH:mm` in the open stand-in picker and confirms. */
export function pickDateTime(value: string): void {
  const fields = value.includes(':')
    ? ['hour', 'minute']
    : ['year', 'month', 'day'];
  value.split(/[-:]/).forEach((part, index) => {
    fireEvent.changeText(screen.getByTestId(`picker-${fields[index]}`), part);
  });
  fireEvent(screen.getByTestId(`picker-${fields[0]}`), 'submitEditing');
}
