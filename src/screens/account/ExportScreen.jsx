import { useState } from 'react';
import { PROFILE_ITEM, RecordCountList } from '../../components/recordCounts/RecordCountList';
import {
  AppText,
  Button,
  Card,
  ListGroup,
  ListRow,
  OverlineHeading,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useActions } from '../../context/StoreContext';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useRecordCounts } from './hooks/useRecordCounts';

export function ExportScreen({ navigation }) {
  const counts = useRecordCounts();
  const { shareExport } = useActions();
  const runAction = useActionRunner();
  const [isSharing, setIsSharing] = useState(false);

  // No confirmation follows, because the share sheet does not report whether she cancelled.
  async function shareFile() {
    setIsSharing(true);
    await runAction(shareExport);
    setIsSharing(false);
  }

  return (
    <Screen
      header={<StackHeader title="Export data" />}
      footer={
        <Button label="Save or share file" icon="share" isBusy={isSharing} onPress={shareFile} />
      }
    >
      <AppText color="muted">
        One JSON file with all your records. Keep it as a copy, or choose “Import my data” on a new
        phone.
      </AppText>
      <Card>
        <OverlineHeading>In the file</OverlineHeading>
        <RecordCountList counts={counts} extraItems={[PROFILE_ITEM]} />
      </Card>
      <ListGroup>
        <ListRow
          icon="images"
          title="Image files aren’t included"
          subtitle="Only each photo’s date, album and note. Use photo backup to move the images."
          hasChevron
          onPress={() => navigation.navigate('PhotoBackup')}
        />
        <ListRow
          icon="lock-open"
          iconColor="pro"
          title="Keep it somewhere private"
          subtitle="The file isn’t encrypted, so anyone who has it can read it."
        />
      </ListGroup>
    </Screen>
  );
}
