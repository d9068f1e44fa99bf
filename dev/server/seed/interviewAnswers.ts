import type { Localized } from '@kerteriz/shared/locale';

/** Fictional answers to the first five questions of the competency set. */
export const SAMPLE_ANSWERS: Localized<string[]> = {
  tr: [
    'Geçen yıl şirkette ay sonu kapanışı 9 gün sürüyordu ve yönetim raporu hep gecikiyordu. Direktörüm benden bunu yıl sonuna kadar kısaltmamı istedi. Önce 42 kapanış adımını çıkardım, en çok banka mutabakatında beklediğimiz için onu otomatikleştirdim ve ekibe yeni takvimi anlattım. Sonuçta kapanış 9 günden 5 güne indi.',
    'Bütçe döneminde pazarlama müdürü yüzde 12 kesintiye karşı çıktı. Yani onu ikna etmem gerekiyordu. Kampanya harcamalarını inceledim, yani getirisi düşük kalemleri kendisine gösterdim. Sonunda bir şekilde orta yolu bulduk.',
    'Mart ayında bir bayinin hesabında 340 bin liralık fark çıktı ve nedeni bilinmiyordu. Farkı denetimden önce bulmak benim görevimdi. Altı aylık faturaları ödemelerle eşleştirdim, iadelerin iki kez kaydedildiğini buldum ve sisteme bir kontrol ekledim. Denetim bulgusuz kapandı.',
    'Önceki işimde banka kredi dosyasını üç gün içinde istedi, normalde iki hafta sürüyordu. Dosyadan ben sorumluydum. İşleri önceliğe göre sıraladım, nakit akışı modelini kendim kurdum, ekleri iki arkadaşıma dağıttım. Dosyayı bir gün erken teslim ettim ve 25 milyon liralık limit onaylandı.',
    'Masraf formları elle giriliyordu ve çok hata oluyordu. Yani ekipçe oturduk, süreci inceledik, yeni bir şablon hazırladık ve şubelere eğitim verdik. Hatalar azaldı.',
  ],
  en: [
    'Last year the month-end close at my company took 9 days and the management report was always late. My director asked me to shorten it by year end. I mapped all 42 closing steps, automated the bank reconciliation because we waited longest there, and trained the team on a new calendar. As a result the close went from 9 days to 5.',
    'During the budget round the marketing manager opposed a 12 percent cut. Basically I had to convince him. I reviewed the campaign spending and basically showed him the items with a poor return. In the end we somehow found a middle ground.',
    'In March a dealer account showed a gap of 340,000 lira and nobody knew the cause. My job was to find it before the audit. I matched six months of invoices to payments, found that returns were posted twice and added a check to the system. The audit closed with no finding.',
    'In my previous job the bank wanted a loan file within three days when it normally took two weeks. I was responsible for the file. I ranked the work by priority, built the cash flow model myself and split the appendices between two colleagues. I delivered one day early and a 25 million lira limit was approved.',
    'Expense forms were entered by hand and had many errors. Basically we sat down as a team, we reviewed the process, we designed a new template and we trained the branches. Errors dropped.',
  ],
};
