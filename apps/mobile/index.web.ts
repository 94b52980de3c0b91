import './src/device/history-gate';
import 'expo-router/entry';
