import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/theme';

/** The `refreshControl` of a list. */
export function PullToRefresh(props: RefreshControlProps) {
  const colors = useColors();
  return (
    <RefreshControl
      tintColor={colors.brandText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
