@font-face {
  font-family: 'Anuphan-Regular';
  src: url('../../src/Assets/Native/fonts/Anuphan-Regular.ttf');
}

@font-face {
  font-family: 'Anuphan-SemiBold';
  src: url('../../src/Assets/Native/fonts/Anuphan-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../src/Assets/Native/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
