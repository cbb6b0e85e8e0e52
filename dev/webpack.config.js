const {resolve} = require('node:path');
const {DefinePlugin} = require('webpack');

const projectDirectory = resolve(__dirname, '..');

/** Files that index.html and preview.css refer to by name. */
const STATIC_FILES = [
  './dev/index.html',
  './dev/preview.css',
  './assets/app-icon.svg',
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

module.exports = (_environment, {mode}) => ({
  context: projectDirectory,
  entry: [...STATIC_FILES, './dev/index.tsx'],
  output: {
    path: resolve(projectDirectory, 'build/preview'),
    assetModuleFilename: '[name][ext]',
    clean: true,
  },
  devtool: mode === 'development' && 'cheap-module-source-map',
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries ship their browser renderers as .web.js files. The app has none.
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.(css|html|png|svg|ttf)$/,
        type: 'asset/resource',
        sideEffects: true,
      },
      {
        test: /\.[jt]sx?$/,
        exclude:
          /node_modules[\\/](?!react-native-(reanimated|worklets|gesture-handler))/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          envName: mode,
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
          ],
          plugins: ['react-native-worklets/plugin'],
        },
      },
    ],
  },
  plugins: [new DefinePlugin({__DEV__: mode === 'development'})],
  optimization: {minimize: false},
  performance: false,
  stats: 'minimal',
  devServer: {
    host: '127.0.0.1',
    port: process.env.PORT ?? 8080,
    static: false,
    compress: false,
    client: {overlay: {runtimeErrors: false}},
  },
});
