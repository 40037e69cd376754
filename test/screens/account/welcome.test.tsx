import { renderApp } from '../../support/renderApp';
import { expectText, pressButton } from './accountScreens';

test('the welcome page precedes Sign-in only once', async () => {
  const { restartApp } = await renderApp({ isSignedIn: false, isFirstLaunch: true });
  await pressButton('Get started');
  await expectText('Forgot your password?');
  await restartApp();
  await expectText('Forgot your password?');
});

test('the privacy page opens without an account', async () => {
  await renderApp({ isSignedIn: false, isFirstLaunch: true });
  await pressButton('How your data is handled');
  await expectText('On the server');
});
