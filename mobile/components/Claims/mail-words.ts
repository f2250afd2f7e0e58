export const UNDELIVERED = {
  title: 'Nobody received this',
  message: 'This server has no mail account, so it only saved the email as a file.',
};
