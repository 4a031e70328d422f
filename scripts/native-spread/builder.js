// Angular's build, but with `{ ...object }` left as it is written. Angular rewrites it to avoid an old fault of V8,
// into helpers that are now much slower than the language's own.
import { createBuilder } from '@angular-devkit/architect';
import { buildApplication } from '@angular/build';

const nativeSpread = {
  name: 'native-spread',
  setup({ initialOptions }) {
    initialOptions.supported['object-rest-spread'] = true;
  },
};

export default createBuilder(async function* (_options, context) {
  const stock = { project: context.target.project, target: 'build' };
  const builder = await context.getBuilderNameForTarget(stock);
  const options = await context.validateOptions(await context.getTargetOptions(stock), builder);
  yield* buildApplication(options, context, { codePlugins: [nativeSpread] });
});
