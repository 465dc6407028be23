import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Product } from '@/services/billing';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { PRODUCT_WORDS } from './products';

interface ProductRowProps {
  product: Product;
  onPress(): unknown;
}

/** A product, with its price drawn as the button that buys it. The whole row takes the tap. */
export function ProductRow({ product, onPress }: ProductRowProps): ReactNode {
  const styles = useStyles();
  const { name, terms } = PRODUCT_WORDS[product.id];
  const isFeatured = product.id === 'yearly';
  const price = (
    <View style={[styles.price, isFeatured && styles.featuredPrice]}>
      <Text variant="strong" centered style={isFeatured && styles.featuredText}>
        {product.price}
      </Text>
    </View>
  );
  return <ListRow title={name} detail={terms} trailing={price} onPress={onPress} />;
}

const useStyles = themedStyles((theme) => ({
  price: {
    minWidth: 92,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: theme.control,
    boxShadow: theme.shadow.small,
  },
  featuredPrice: { backgroundColor: theme.action },
  featuredText: { color: theme.onAction },
}));
