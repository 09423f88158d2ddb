import useUpgrade from '../../hooks/useUpgrade';
import { Chip, ListRow } from '../common';

/** A row that stands in for a Pro feature and opens Upgrade. */
export default function ProRow({ feature, ...props }) {
  const upgrade = useUpgrade(feature);
  return <ListRow right={<Chip label="Pro" tone="accent" />} onPress={upgrade} {...props} />;
}
