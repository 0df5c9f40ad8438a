export {defaultOutDir, type Kind, privatePath, publicPath} from './layout';
export {publishTiles} from './tiles';
export {
  type Changes,
  type DataPackage,
  type PackageOptions,
  updatePackage,
} from './update';
