import failOnConsole from 'jest-fail-on-console';

failOnConsole({
  // Importing @gluestack-ui/themed reads this React Native export, which the app never renders.
  silenceMessage: (message) => message.startsWith('SafeAreaView has been deprecated'),
});
