import { Badge, Row } from '../ui';

/**
 * "Check child" and "Check date". Renders nothing if neither applies.
 *
 * @param {{isChildUncertain: boolean, isDateUncertain?: boolean}} props
 */
export function UncertaintyBadges({ isChildUncertain, isDateUncertain }) {
  if (!isChildUncertain && !isDateUncertain) return null;
  return (
    <Row wrap gap="xs">
      {isChildUncertain && <Badge tone="warning" icon="help-outline" label="Check child" />}
      {isDateUncertain && <Badge tone="warning" icon="help-outline" label="Check date" />}
    </Row>
  );
}
