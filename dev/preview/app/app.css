@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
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

* {
  scrollbar-width: none;
}

/* A browser cannot set env(safe-area-inset-*), so this pads the element that measures them. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* react-native-web marks each outermost Text with dir="auto". Icons keep their font. */
[dir='auto']:not([style*='MaterialIcons']),
input,
textarea,
select {
  font-family: Inter, system-ui, sans-serif !important;
}
