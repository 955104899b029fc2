module.exports = {
  svgoConfig: {
    plugins: [
      {
        name: 'preset-default',
        params: { overrides: { convertColors: false, removeViewBox: false } },
      },
      // SVG ids are global to a web page. The file name as a prefix keeps them unique in the preview.
      'prefixIds',
    ],
  },
};
