import { exportNativeBundles } from './expo-cli';

void exportNativeBundles('dist').then(console.log);
