import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { splitRecoveryCode } from '../../../domain/photos/recoveryCode';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePalette } from '../../../hooks/usePalette';

const GROUPS_PER_LINE = 4;

function RecoveryCodeText({ code }) {
  const palette = usePalette();
  const groups = splitRecoveryCode(code);
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <View style={[styles.box, { backgroundColor: palette.inset }]}>
      <AppText
        variant="row"
        align="center"
        isTabular
        selectable
        aria-label={`Your code: ${spokenCode}`}
        style={styles.code}
      >
        {`${groups.slice(0, GROUPS_PER_LINE).join('  ')}\n${groups.slice(GROUPS_PER_LINE).join('  ')}`}
      </AppText>
    </View>
  );
}

/** Renders nothing until backup has been on. The code is hidden until the user asks for it. */
export function RecoveryCodeCard() {
  const isBackupEnabled = useAppStore((state) => state.profile.photoBackup);
  const { loadRecoveryCode } = useActions();
  const runAction = useActionRunner();
  const [code, setCode] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    runAction(async () => setCode(await loadRecoveryCode()));
  }, [isBackupEnabled, loadRecoveryCode, runAction]);

  if (!code) {
    return null;
  }
  return (
    <Card>
      <AppText variant="row" role="heading">
        Your recovery code
      </AppText>
      <AppText color="muted">
        Write it down and keep it private. It’s the only way to get your photos back on another
        phone, and we can’t replace it.
      </AppText>
      {isVisible && <RecoveryCodeText code={code} />}
      <Button
        label={isVisible ? 'Hide code' : 'Show code'}
        icon={isVisible ? 'eye-off' : 'key'}
        variant={isVisible ? 'secondary' : 'primary'}
        onPress={() => setIsVisible(!isVisible)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.md, borderRadius: radii.field },
  code: { fontSize: 17, lineHeight: 32, letterSpacing: 0.3 },
});
