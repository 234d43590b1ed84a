module.exports = {
  name: 'Budget',
  slug: 'budget-client',
  scheme: 'budgetclient',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
