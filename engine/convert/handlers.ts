import { isImageFile } from '@/domain/convert/formats';
import type { ConversionInput } from '@/domain/convert/operations';
import { SlimleafError } from '@/domain/errors';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { savePdf } from '@/engine/pdf/storage';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { convertDocument } from './convertDocument';
import type { ConversionContext } from './converter';
import { convertImages } from './convertImages';

async function convertInputs(inputs: ConversionInput[], context: ConversionContext): Promise<PdfFile> {
  if (inputs.length === 0) throw new SlimleafError('invalidRequest', 'inputs is empty');
  if (inputs.every(({ name }) => isImageFile(name))) return convertImages(inputs, context);
  if (inputs.length === 1) return convertDocument(inputs[0], context);
  throw new SlimleafError('mixedConversionInputs', 'several inputs make one PDF only if all of them are images');
}

export const handlers: OperationHandlers<'convert'> = {
  'convert.convertToPdf': async ({ inputs, outputUri }, operationContext) => {
    const context: ConversionContext = { ...operationContext, omissions: new Set() };
    const summary = await savePdf(context.host, outputUri, await convertInputs(inputs, context));
    return { ...summary, omissions: [...context.omissions].sort() };
  },
};
