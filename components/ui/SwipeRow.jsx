import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A Card that reveals a delete button when swiped left. Screen readers get a "delete" action
 * instead of the button, which is mounted behind the card at all times.
 *
 * @param {object} props Other props go to Card.
 * @param {string} props.deleteLabel For example "Delete Maya".
 * @param {() => void} props.onDelete
 */
export function SwipeRow({ deleteLabel, onDelete, ...cardProps }) {
  const { colors } = useTheme();

  function renderDeleteButton(_progress, _translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete();
    }
    return (
      <Touchable
        aria-hidden
        testID="swipe-delete-button"
        onPress={handlePress}
        style={[styles.deleteButton, { backgroundColor: colors.error }]}
      >
        <Icon name="delete-outline" color="onError" />
      </Touchable>
    );
  }

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === 'delete') onDelete();
  }

  // An opaque pressed state keeps the delete button from showing through the card.
  const pressProps = cardProps.onPress && {
    pressedStyle: { opacity: 1, backgroundColor: colors.surface2 },
  };

  return (
    <Swipeable overshootRight={false} renderRightActions={renderDeleteButton}>
      <Card
        accessible
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={handleAccessibilityAction}
        {...pressProps}
        {...cardProps}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    width: 72,
    // The inset keeps the button from tinting the card's antialiased corners.
    margin: spacing.xxs,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
});
