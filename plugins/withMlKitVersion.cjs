// The text recognition package pins GoogleMLKit 8.0.0, which is reported not to link under Xcode 26, while 9.0.0 does with
// no change of code (github.com/a7medev/react-native-ml-kit/pull/88). A Podfile cannot override an exact pin, so this one
// changes the requirement as CocoaPods reads the podspec.
const { CodeGenerator, withPodfile } = require('expo/config-plugins');

const VERSION = '9.0.0';
const OVERRIDE = `Pod::Specification.prepend(Module.new do
  def dependency(name, *requirements)
    name.start_with?('GoogleMLKit/') ? super(name, '${VERSION}') : super
  end
end)`;

module.exports = (config) =>
  withPodfile(config, (mod) => {
    const { contents } = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: OVERRIDE,
      tag: 'ml-kit-version',
      anchor: /^prepare_react_native_project!/,
      offset: 0,
      comment: '#',
    });
    mod.modResults.contents = contents;
    return mod;
  });
