import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/press-button';
import { renderComponent } from '../../dev/testing/render-component';
import { Button } from './button';
import { Screen } from './screen';
import { useDiscardGuard } from './use-discard-guard';
import { useNavigateBack } from './use-navigate-back';

function DirtyForm() {
  const { allowLeaving } = useDiscardGuard(true);
  const navigateBack = useNavigateBack();

  function saveForm() {
    allowLeaving();
    navigateBack();
  }

  return <Screen title="Form" footer={<Button label="Save" onPress={saveForm} />} />;
}

beforeEach(() => renderComponent(DirtyForm));

test('Keep editing stays on the form', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('Discard leaves the form', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Form')).toBeNull();
});

test('allowLeaving leaves without a dialog', async () => {
  await pressButton('Save');

  expect(screen.queryByText('Form')).toBeNull();
});
