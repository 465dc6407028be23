import { useCallback, type ReactNode } from 'react';
import { describeRecap, type Recap } from '@/domain/stats/recap';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Drawing, type Compose } from '../drawing/Drawing';
import { CARD } from './card';

export function RecapPreview({ recap }: { recap: Recap }): ReactNode {
  const compose = useCallback<Compose>(
    ({ artwork, fallbackFontUris }) => artwork.recapScene(recap, fallbackFontUris),
    [recap],
  );
  return <Drawing label={describeRecap(recap)} compose={compose} style={useStyles().card} />;
}

const useStyles = themedStyles((theme) => ({
  card: {
    aspectRatio: CARD.width / CARD.height,
    borderRadius: radius.card,
    backgroundColor: theme.card,
    boxShadow: theme.shadow.floating,
  },
}));
