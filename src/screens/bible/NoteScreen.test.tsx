import { fireEvent, screen } from '@testing-library/react-native';
import { annotationsStore } from '@/store/annotations';
import { renderApp } from '../../../dev/testing/renderApp';

function submitNote(text) {
  fireEvent.changeText(screen.getByLabelText('ملاحظتك'), text);
  fireEvent.press(screen.getByLabelText('حفظ'));
}

it('saves a note of 2,000 characters', async () => {
  await renderApp('note/43.3.16');

  submitNote('م'.repeat(2000));

  await screen.findByText('حُفظت الملاحظة');
  expect(annotationsStore.getEntry('43.3').notes[0].body).toHaveLength(2000);
});

it('refuses a longer note and keeps its text', async () => {
  await renderApp('note/43.3.16');

  submitNote('م'.repeat(2001));

  await screen.findByText('الملاحظة أطول من ٢٬٠٠٠ حرف');
  expect(screen.getByLabelText('ملاحظتك').props.value).toHaveLength(2001);
});

it('refuses a note of only spaces', async () => {
  await renderApp('note/43.3.16');

  submitNote('  \n');

  expect(await screen.findByText('اكتب ملاحظتك أولًا')).toBeOnTheScreen();
});

it('reports a failed write', async () => {
  const { keyValueStorage } = await renderApp('note/43.3.16');
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  submitNote('تأمل');

  expect(await screen.findByText(/لم تُحفظ آخر تغييراتك/)).toBeOnTheScreen();
});
