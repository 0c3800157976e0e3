import { STATUS_APPEARANCE } from '../../design/appearance';
import type { FocusStatus } from '../../domain/records';
import { Icon } from './Icon';

export function StatusIcon({ status, size }: { status: FocusStatus; size: number }) {
  return <Icon name={STATUS_APPEARANCE[status].icon} size={size} color={status} />;
}
