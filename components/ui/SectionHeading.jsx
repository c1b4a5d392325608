import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

/** @param {{title: string, icon?: string, tone?: import('../../constants/colors').Tone}} props */
export function SectionHeading({ title, icon, tone }) {
  return (
    <Row gap="sm">
      {icon && <IconTile icon={icon} tone={tone} size={28} />}
      <Text role="heading" variant="subheading">
        {title}
      </Text>
    </Row>
  );
}
