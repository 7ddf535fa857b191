const { withSentry } = require('@sentry/react-native/expo');

// Extends app.json with the Sentry project that receives the source maps of a build.
module.exports = ({ config }) =>
  withSentry(config, {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
  });
