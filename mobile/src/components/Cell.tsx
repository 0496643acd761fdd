import { View } from 'react-native';

/** What holds each row of the list. A phone's screen reader goes by position, so a plain view will do. */
export const Cell = View;
