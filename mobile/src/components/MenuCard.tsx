import { View } from 'react-native';

import { CardSlice } from './Card';
import { MenuRow, type MenuRowProps } from './MenuRow';

export function MenuCard({ entries }: { entries: readonly (MenuRowProps | false)[] }) {
  const rows = entries.filter((entry) => entry !== false);
  return (
    <View>
      {rows.map((row, place) => (
        <CardSlice key={row.label} first={place === 0} last={place === rows.length - 1}>
          <MenuRow {...row} />
        </CardSlice>
      ))}
    </View>
  );
}
