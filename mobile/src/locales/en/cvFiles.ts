import type * as tr from '../tr';

export const cvFiles: typeof tr.cvFiles = {
  screen: {
    title: 'Upload a CV',
    firstTitle: 'Let’s see your CV',
    firstMessage: 'I will read it line by line and tell you what to fix first.',
    replaceTitle: 'Let’s see the new CV',
    replaceMessage: 'This becomes your current CV. The one you have stays in Versions.',
    imported: 'Your CV is in. ATS score: {{score}}',
  },
  panel: {
    chooseFile: 'Choose a file',
    fileTypes: 'PDF or DOCX, up to {{megabytes}} MB',
    sources: 'LinkedIn and Europass exports work too.',
    paste: 'Paste it as text',
    build: 'No CV yet? Let’s write one',
    rebuild: 'Write a new one with me',
    privacy: 'We do not keep the file. If it contains a national ID, we remove that before saving.',
    pickerFailed: 'The file did not open. Download it to your phone and choose it again.',
  },
  upload: {
    uploading: 'Uploading',
    reading: 'Reading the lines',
    cancel: 'Cancel the upload',
  },
  paste: {
    title: 'Paste your CV',
    message: 'Copy all of it, with the headings and dates.',
    label: 'CV text',
    placeholder: 'Full name\nExperience\nTitle, company, dates…',
    submit: 'Read my CV',
  },
  refusals: {
    scanned: {
      title: 'This file holds a picture, not text',
      message: 'Hiring systems cannot read a scan either. Upload the Word file or paste the text.',
    },
    garbled_text: {
      title: 'The letters in this PDF come out garbled',
      message: 'Its font does not convert to text. Upload the Word file or paste the text.',
    },
    encrypted: {
      title: 'The file has a password',
      message: 'Upload a copy without one or paste the text.',
    },
    corrupt: {
      title: 'The file is damaged',
      message: 'The download may be incomplete. Save it again and upload it, or paste the text.',
    },
    legacy_doc: {
      title: 'This is an old Word file (.doc)',
      message: 'Use “Save As” in Word to make a DOCX or PDF, or paste the text.',
    },
    unsupported_type: {
      title: 'This file is not a PDF or DOCX',
      message: 'Save your CV in one of those formats or paste the text.',
    },
    empty: {
      title: 'There is no text to read',
      message: 'Check that you chose the right file, or paste your whole CV.',
    },
    file_too_large: {
      title: 'The file is over {{megabytes}} MB',
      message: 'A photo is the usual cause. Remove it and upload again, or paste the text.',
    },
    too_many_pages: {
      title: 'The file has more than {{pageCount}} pages',
      message: 'Upload the CV pages without the attachments, or paste the text.',
    },
    too_much_text: {
      title: 'That is too much text for a CV',
      message: 'Leave out the attachments; upload or paste only your CV.',
    },
    too_complex: {
      title: 'The file is too complex to read',
      message: 'Save it again as a plain PDF or paste the text.',
    },
  },
  pasteInstead: 'Paste the text',
  removed: {
    title: 'We removed these before saving',
    message: 'They do not belong on a CV. Take them out of the file you send to employers too.',
    confirm: 'Got it',
    kinds: {
      national_id: 'National ID number',
      blood_group: 'Blood group',
      religion: 'Religion or belief',
      health: 'Health information',
      criminal_record: 'Criminal record',
      ethnicity: 'Race or ethnic origin',
      political_opinion: 'Political opinion',
      union_membership: 'Union membership',
      sexual_orientation: 'Sexual orientation',
    },
  },
  export: {
    title: 'Export your CV',
    message: 'One column of real text: the layout that hiring systems read most easily.',
    format: 'File format',
    pdf: { title: 'PDF', subtitle: 'For applications. Looks the same everywhere.', share: 'Share the PDF' },
    docx: { title: 'Word (DOCX)', subtitle: 'When a posting asks for Word, or to edit it.', share: 'Share the DOCX' },
  },
};
