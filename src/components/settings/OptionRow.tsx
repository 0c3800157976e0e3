import { useState } from 'react';

import type { IconName } from '../../design/appearance';
import { ListRow } from '../ui';
import { OptionDialog, type OptionDialogProps } from './OptionDialog';

interface OptionRowProps<Value extends string> extends Omit<OptionDialogProps<Value>, 'onClose'> {
  icon: IconName;
  testID: string;
}

/** A row that shows a setting's value, and opens a dialog to choose another. */
export function OptionRow<Value extends string>({
  icon,
  testID,
  ...dialogProps
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, value, getLabel } = dialogProps;
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
        testID={testID}
      />
      {isOpen && <OptionDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
