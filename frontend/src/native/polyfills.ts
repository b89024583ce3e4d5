// Hermes lacks both. image-meta makes a TextDecoder as it loads, so an entry imports this first.
import '@bacons/text-decoder/install';
import 'react-native-get-random-values';
