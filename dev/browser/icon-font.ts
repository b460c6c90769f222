import { loadAsync } from 'expo-font';

// A phone build embeds this font, so the app does not load it.
void loadAsync({ Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf') });
