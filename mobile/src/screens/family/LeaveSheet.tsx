import { useTranslation } from 'react-i18next';

import { CallSheet } from '@/components/sheets/CallSheet';
import { useClient } from '@/hooks/useClient';
import { useReplica } from '@/hooks/useReplica';
import { ExportFirstButton } from '@/screens/account/ExportSheet';

import { HandOverSheet } from './HandOverSheet';
import { tasksLeftBehind, useOpenTasks } from './openTasks';
import { useDeparture } from './useDeparture';

/** It follows the family as it changes, so once the last admin has named another it turns into the plain question. */
export function LeaveSheet() {
  const { t } = useTranslation();
  const client = useClient();
  const { departure, familyName: family, prepare } = useDeparture();
  const tasks = useOpenTasks(useReplica().userId);
  if ('successors' in departure || 'children' in departure) return <HandOverSheet departure={departure} />;

  const last = departure.kind === 'lastMember';
  return (
    <CallSheet
      title={t(last ? 'family.leave.lastTitle' : 'family.leave.title', { family })}
      message={
        last ? t('family.leave.lastMember', { family }) : tasksLeftBehind(tasks, t('family.leave.message'))
      }
      label={t(last ? 'family.leave.lastConfirm' : 'family.leave.confirm')}
      call={async () => (await prepare()) && client.family.leave()}
    >
      {last && <ExportFirstButton />}
    </CallSheet>
  );
}
