import { screen } from '@testing-library/react-native';
import { enterText, prepareApp, pressButton } from '@test/launchApp';
import { buildFailure, CONNECTION_RESET } from '@test/StubBackend';

async function submitEmail(email: string, result: unknown = {}) {
  const app = await prepareApp();
  app.backend.setRoute('POST /auth/code', result);
  app.launch();
  await enterText('Email address', email);
  await pressButton('Continue with email');
}

test('refuses an incomplete address', async () => {
  await submitEmail('kestrel@example');

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
});

test('keeps the address and offers Retry after a network failure', async () => {
  await submitEmail('kestrel@example.com', CONNECTION_RESET);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('kestrel@example.com');
});

test('says how long a rate limit lasts', async () => {
  await submitEmail('a@example.com', buildFailure(429, 'rate_limited', { retryAfterMs: 700_000 }));

  expect(await screen.findByText('Too many tries. Try again in 12 minutes.')).toBeOnTheScreen();
});

test('switches the language', async () => {
  (await prepareApp()).launch();

  await pressButton('Language: English');
  await pressButton('Español', 'radio');

  expect(await screen.findByText('Continuar con correo')).toBeOnTheScreen();
});
