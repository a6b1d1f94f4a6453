module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['API_URL', 'PRIVACY_POLICY_URL'], quiet: true }],
    'react-native-worklets/plugin',
  ],
};
