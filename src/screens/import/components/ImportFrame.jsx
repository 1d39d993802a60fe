import { Banner, Screen, StackHeader } from '../../../components/ui';

export function ImportFrame({ errorMessage, footer, children }) {
  return (
    <Screen header={<StackHeader title="Import data" />} footer={footer}>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {children}
    </Screen>
  );
}
