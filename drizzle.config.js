module.exports = {
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './src/database/schema/*.ts',
  out: './src/database/migrations',
};
