export const disclaimer = {
  title: 'Not a government service',
  message:
    'Evenside is independent. It isn’t run by, or tied to, any city or government. Posted signs always come first.',
};
