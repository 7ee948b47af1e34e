export default {
  unknown: 'Un problème est survenu. Réessayez dans un instant.',
};
