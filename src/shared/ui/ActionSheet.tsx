import { useIsOnline } from '@/shared/infrastructure/query/useIsOnline';
import { ConnectionHint } from './Notice';
import { Row, RowGroup, type RowProps } from './Row';
import { Sheet } from './Sheet';

export type SheetAction = Omit<RowProps, 'onPress'> & {
  onPress: () => unknown;
  needsConnection?: boolean;
};

type Props = {
  title: string;
  subtitle?: string;
  /** False entries are left out. */
  actions: (SheetAction | false)[];
  onClose: () => void;
};

/** A menu. It closes, and then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: Props) {
  const isOnline = useIsOnline();
  const shownActions = actions.filter(action => action !== false);
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {shownActions.map(({ onPress, needsConnection, ...row }) => (
          <Row
            key={row.title}
            trailing={null}
            {...row}
            isDisabled={row.isDisabled || (needsConnection && !isOnline)}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
      {shownActions.some(action => action.needsConnection) && (
        <ConnectionHint />
      )}
    </Sheet>
  );
}
