import { useEffect, type ReactNode } from 'react';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Button, type Action } from './Button';
import { Appear } from './motion';
import { useBottomEdge } from './ScreenFrame';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface ToastProps {
  message: string;
  action?: Action | undefined;
  onClose(): void;
}

const SHOWN_MS = { plain: 3500, withAction: 8000 };

/** A passing word on what just happened. Screens show one with `useOverlays().toast`. */
export function Toast({ message, action, onClose }: ToastProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomEdge() + size.tabBar + size.control + 2 * space.md;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onClose, action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [message, action, onClose]);

  return (
    <Appear style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}>
      <Text role="status" variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </Appear>
  );
}

const useStyles = themedStyles((theme) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    padding: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.floating,
    boxShadow: theme.shadow.floating,
  },
  message: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
