@font-face {
  font-family: 'Figtree-Regular';
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Figtree-Bold';
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-Medium';
  src: url('../../src/assets/fonts/IBMPlexMono-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* On a phone, an icon in a row does not shrink. */
svg {
  flex-shrink: 0;
}

/* A phone draws neither scroll bars nor focus rings on text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
