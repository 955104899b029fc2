module.exports = function AssetStub() {
  return null;
};
