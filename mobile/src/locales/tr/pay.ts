export const pay = { invalidAmount: 'Tutarı 85.000 veya 85.000,50 gibi yazın.' };
