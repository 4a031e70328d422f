// Angular's build, but with `{ ...object }` left as it is written. Angular rewrites it for a fault that V8 no longer has,
// into helpers that take a tenth of the time in which a large event opens.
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
