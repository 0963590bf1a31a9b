coffee-please:
  from: fec939
  labels: ben | istemek | bir | kahve | lütfen
  keywords: sipariş, kafe, içecek, espresso, kahvaltı, istiyorum
  glosses: would = -erdi | like = istemek
  en: İngilizce, isteği "would like" kalıbının kısaltması olan «'d like» ile yumuşatır. "I want" (istiyorum) kaba kaçar.
  tr: 'Türkçe siparişi istek kipiyle verir: «alayım». "İstemek" fiiline gerek kalmaz; "ben" ise fiilin sonundaki ektedir.'
  es: '«Quisiera», "istemek" fiilinin yumuşatılmış biçimidir: isterdim. Türkçedeki gibi, fiil çekimi zamirin yerini tutar.'
  de: Almancada sipariş «hätte gern» (seve seve alırdım) ile verilir. «Einen», kahvenin nesne olduğunu gösterir.
  fr: 'Koşul kipindeki «voudrais» (isterdim) cümleyi kibarlaştırır. "Lütfen" ise kalıplaşmış koca bir cümledir: hoşunuza giderse.'
  it: «Vorrei» tek başına "isterdim" demektir. «Un caffè» isterseniz espresso gelir.
  pt: Geçmiş zamandaki «queria» (istiyordum) isteği yumuşatır. Brezilyalılar «eu» zamirini çoğu kez söyler.
  ja: Önce istenen şey, sonra adedi söylenir. «お願いします» sipariş verirken "lütfen" yerine geçer; ayrıca "istemek" demeye gerek kalmaz.
no-meat:
  from: 74e199
  labels: ben | -me (olumsuzluk) | yemek | et
  keywords: vejetaryen, vegan, etsiz, diyet, domuz, dana
  glosses: ja/食べません = yemez
  en: 'Burada olumsuzluk asıl fiile eklenmez; "not" kelimesini yardımcı fiil "do" taşır: «don''t». Bu yardımcının kendi anlamı yoktur.'
  tr: 'Türkçe burada dört parçayı tek kelimeye dizer: kök «ye-», olumsuzluk «-mi-», zaman «-yor-» ve kişi «-um».'
  es: «No» fiilin hemen önünde durur; «-o» eki de "ben" anlamını verir.
  de: Almanca burada fiili değil, «kein» ile ismi olumsuz yapar. Fiil olumlu biçimde kalır.
  fr: «Ne» ile «pas» fiili iki yandan sarar; konuşurken «ne» çoğu kez düşer. Olumsuz cümlede "de la" kısalıp «de» olur.
  it: «Non» fiilden önce gelir. Fiilin eki kişiyi gösterdiği için, zamire gerek yoktur; Türkçede de böyledir.
  pt: «Não» fiilden önce gelir. Brezilya'da «carne» çoğu kez kırmızı et demektir; tavuk da yemiyorsanız ayrıca belirtin.
  ja: «-ません» kibar olumsuzluk ekidir ve Türkçedeki gibi fiilin sonuna gelir. «は», eti yediğiniz öteki şeylerden ayırır.
bring-check:
  from: e54da5
  labels: -ebilmek | siz | getirmek | bana | artikel | hesap
  keywords: ödeme, adisyon, garson, restoran, lokanta, hesap lütfen
  glosses: would = geniş-zaman | HON-check = hesap
  en: Türkçedeki gibi, "yapabilir misiniz" sorusu rica yerine geçer. Hesaba Amerikalılar «check», İngilizler "bill" der.
  tr: İngilizce ve Almancada ayrı bir fiil olan yeterlik, Türkçede «-ebil-» ekidir. Belli bir hesaptan söz edildiğini de artikel değil, «-ı» eki gösterir.
  es: «Me» iki fiilin de önüne geçer; «puede», kibar "usted" (siz) çekimidir. Kısaca "la cuenta, por favor" da denir.
  de: «Können» soruyu açar ve «bringen» fiilini en sona yollar. Kısaca "Zahlen, bitte" de denir.
  fr: Restoranda «l'addition» (toplama) istenir; bizdeki "adisyon" buradan gelir. Otel hesabına "la note" denir.
  it: «Può» üçüncü kişi çekimidir ama kibar "siz" için kullanılır. Siz istemeden hesap pek gelmez.
  pt: Kelimeler düz cümledeki gibi dizilir; soru eki yoktur, soruyu ses tonu yapar. «A» dişil artikeldir.
  ja: Hesabı rica edip edemeyeceğinizi sorarsınız. Getirmekten söz edilmez; ödeme çoğu kez kapının yanındaki kasada yapılır.
hungry:
  from: adc4a0
  labels: ben | olmak | aç
  keywords: açım, acıkmak, açlık, karnım aç, yemek, iştah
  glosses: have = sahip | I-have = sahibim
  en: 'İngilizce "acıkmak" gibi bir fiil yerine sıfat kullanır: «hungry» (aç). Cümle "açım" demeye benzer.'
  tr: Türkçe burada tek fiille yetinir. «Acıktım» geçmiş zamandadır ama şu anki durumu anlatır.
  es: 'Açlık, sahip olunan bir şeydir: açlığım var. Susuzluk, üşüme ve korku da böyle söylenir.'
  de: Almancada genellikle "açlığım var" denir. "Ich bin hungrig" (açım) da doğrudur ama daha az kullanılır.
  fr: Fransızcada açlığa sahip olunur; bu kalıpta artikel kullanılmaz. "Je", ünlüden önce kısalıp «j'» olur.
  it: «Ho» tek başına "sahibim, bende var" demektir. Baştaki h okunmaz.
  pt: Brezilya'da genellikle, kelimesi kelimesine "açlık ileyim" denir. Portekiz'de bunun yanında "tenho fome" (açlığım var) da kullanılır.
  ja: '"Karnım acıktı" sözündeki gibi özne karındır; Japoncada karın boşalır. Kimin karnı olduğu söylenmez.'
table-for-two:
  from: 62b0bc
  labels: bir | masa | için | iki | lütfen
  keywords: restoran, lokanta, rezervasyon, yer ayırtmak, çift
  en: Fiile gerek yoktur; «two» tek başına "iki kişi" anlamına gelir.
  tr: Buradaki dillerin çoğu "iki için masa" der. Türkçe ise «-lik» ekiyle bir sıfat yapar ve onu «bir» kelimesinin de önüne koyar.
  es: İspanyolcada "için", yerine göre "por" ya da "para" olur. Bir şeyi kimin kullanacağı, buradaki gibi «para» ile söylenir.
  de: «Einen» nesne biçimidir, çünkü "istiyoruz" gibi bir fiil söylenmeden anlaşılır.
  fr: «Table» dişil olduğu için «une» alır. Kapıda "nous sommes deux" (iki kişiyiz) de diyebilirsiniz.
  it: Ayırttığınız masa eril «tavolo» kelimesidir. Dişil "tavola" ise sofra demektir.
  pt: İki sayısının cinsiyeti vardır. Burada «dois» olur; dişil "pessoas" (kişiler) eklenirse "duas" denir.
  ja: Yalnızca kaç kişi olduğunuzu söylersiniz. «二人», iki kişi için özel bir kelimedir ve "futari" okunur.
see-menu:
  from: 847735
  labels: -ebilmek | ben | görmek | artikel | menü
  keywords: yemek listesi, mönü, restoran, sipariş, garson, bakmak
  glosses: would = geniş-zaman
  en: «May» izin ister ve "can" kelimesinden biraz daha resmîdir.
  tr: İngilizce, Almanca ve Fransızca soruya "-ebilmek" ve "ben" ile başlar. Türkçede önce menü gelir; "ben" en sonda, «miyim» içindedir.
  es: İspanya'da "la carta" isteyin; orada «el menú» genellikle günün tabldotudur.
  de: Yemek listesine «Speisekarte» denir. Almanca "Menü" ise birkaç kaptan oluşan fiks menüdür.
  fr: «Je» önünde "peux", «puis» olur. "Le menu" isterseniz fiks menü gelebilir; yemek listesi «la carte» diye istenir.
  it: «Posso» hem gücü yetmeyi hem izni anlatır. «Menù» kelimesindeki aksan işareti, vurgunun sonda olduğunu gösterir.
  pt: «Cardápio» Brezilya'da kullanılır. Portekiz'de "a ementa" isteyin.
  ja: Menünün size gösterilmesini istersiniz. «もらえます», göstermeyi size yapılan bir iyilik olarak sunar.
what-recommend:
  from: fde922
  labels: ne | siz | önermek
  keywords: tavsiye, öneri, spesiyal, meşhur, restoran
  glosses: would = geniş-zaman
  en: «What» nesne olduğu hâlde başa geçer; ardından yardımcı fiil «do» gelir.
  tr: Geniş zaman eki «-ir-» burada alışkanlık değil, nezaket bildirir. İngilizce ve Almancada ayrı bir kelime olan "siz" fiilin sonundadır.
  es: '"Recomendar" fiilindeki e, vurgu alınca ie olur: «recomienda». Birçok kişi fiilden önce "me" (bana) da ekler.'
  de: Fiil, soru kelimesinin hemen ardından gelir; özne «Sie» (siz) ise fiili izler.
  fr: «Que» kelimesinden sonra fiil ile özne yer değiştirir. Rahat konuşmada "vous recommandez quoi" duyarsınız.
  it: «Cosa» aynı zamanda "şey" demektir. Soru kelimesi olarak "che cosa" sözünün kısasıdır.
  pt: «O que» iki kelimedir ama birlikte "ne" demektir. Ardından özne ile fiil olağan sırayla gelir.
  ja: 'Japonca soruyu isimle sorar: öneri nedir? «おすすめ» kelimesini menülerde de görebilirsiniz.'
peanut-allergy:
  from: 526430
  labels: ben | olmak | alerjik | -e | yer fıstığı
  keywords: alerji, kuruyemiş, fıstık, hassasiyet, reaksiyon, dokunuyor
  en: Neye alerjik olduğunuz, «allergic» ardından «to» ile söylenir. Genel olarak yer fıstığı kastedildiği için yiyecek çoğuldur.
  tr: Buradaki Avrupa dilleri "alerjiğim" derken Türkçe alerjinin var olduğunu söyler. "Ben" yalnızca «alerjim» kelimesinin iyelik ekindedir.
  es: Erkekler "alérgico" der. «Maní» yerine Meksika'da "cacahuate", İspanya'da "cacahuete" denir.
  de: Almancada bir şeye «gegen» (karşı) alerjik olunur. «Erdnüsse» de "yer fıstığı" gibi, toprak altında olgunlaşmasından ad alır.
  fr: «Aux», "à" ile "les" kelimelerinin kaynaşmasıdır. Gıda etiketlerinde "arachide" kelimesini de arayın.
  it: Erkekler "allergico" der. «Alle», "a" (-e) edatıyla "le" artikelini tek kelimede birleştirir.
  pt: «Amendoim» tekil kalır; "amêndoa" (badem) ile karıştırmayın. Erkekler "alérgico" der.
  ja: 'İki isim eksiz, yan yana gelir: yer fıstığı alerjisi. «アレルギー» Almancadan alındığı için g ile okunur.'
is-spicy:
  from: b616d0
  labels: olmak | bu | yemek | acı
  keywords: baharatlı, biber, acılı, acısız, pul biber
  en: Soru eki yoktur; «is» başa alınınca cümle soru olur. "Hot" da denebilir ama "sıcak" diye anlaşılabilir.
  tr: İngilizce soruyu kelime sırasıyla, İtalyanca ses tonuyla kurarken Türkçe «mı» ekler. "Olmak" fiiline de gerek duymaz.
  es: «Picante» biber acısını, "caliente" sıcaklığı anlatır. Kısaca "¿pica?" (yakıyor mu?) diye de sorabilirsiniz.
  de: «Scharf» yemek için "acı", bıçak için "keskin" demektir. «Gericht» aynı zamanda "mahkeme" anlamına gelir.
  fr: Özenli Fransızcada önce yemek söylenir, sonra fiilin ardından «il» ile yinelenir. Özellikle biber acısını kastediyorsanız "piquant" deyin.
  it: «Piccante» yakan acıdır; "speziato" ise yalnızca bol baharatlı demektir. Soruyu sadece ses tonu belli eder.
  pt: «Apimentado», hem karabiberi hem acı biberi karşılayan "pimenta" kelimesinden türer. Portekiz'de "picante" yeğlenir.
  ja: «辛い» tek başına "acıdır" demektir. Aynı yazı "tsurai" (katlanması zor) diye de okunabilir.
water-no-ice:
  from: cef67a
  labels: su | -siz | buz | lütfen
  keywords: içecek, susadım, buz olmasın, bardak, sipariş
  en: İki isim de artikel almaz. ABD'de su genellikle buzlu gelir; kısaca "no ice" demek de yaygındır.
  tr: Buradaki Avrupa dillerinde ayrı bir edat olan anlam, Türkçede «-suz» ekidir. Ortaya çıkan sıfat da sudan önce gelir.
  es: «Hielo» kelimesindeki h okunmaz. Buz istiyorsanız «sin» yerine "con" deyin.
  de: «Eis» hem buz hem dondurma demektir. Gazsız su için "stilles Wasser" isteyin.
  fr: «De l'» "bir miktar" demektir ve sudan önce gereklidir. İçecekteki buza «glaçons» denir; "une glace" dondurmadır.
  it: «Ghiaccio» kelimesindeki gh, g okunur. Size "naturale o frizzante?" (gazsız mı, gazlı mı?) diye sorarlar.
  pt: «Sem gelo» istediğiniz su yine de soğuk ("gelada") gelebilir. Oda sıcaklığında su için "natural" deyin.
  ja: «なし», Türkçedeki "-siz" gibi, istenmeyen şeyden sonra gelir. «お水» yalnızca soğuk sudur; sıcak suya "oyu" denir.
soup-delicious:
  from: 781703
  labels: artikel | çorba | idi | nefis
  keywords: lezzetli, elinize sağlık, çok güzel, övgü, leziz
  en: «Delicious» zaten "çok lezzetli" demektir; bu yüzden genellikle "very" yerine "absolutely" ile pekiştirilir.
  tr: Buradaki Avrupa dillerinde ayrı bir fiil olan "idi", Türkçede «-ti» biçiminde doğrudan sıfata eklenir.
  es: Bir kâse çorbanın tadı, "estar" fiilinden gelen «estaba» ile anlatılır. "Era", çorbanın her zamanki niteliğini bildirirdi.
  de: «War» fiilinden sonra sıfat, cinsiyet eki almaz. «Köstlich» büyük övgüdür; gündelik kelime "lecker"dir.
  fr: «Soupe» dişil olduğu için "délicieux" sıfatı «délicieuse» olur.
  it: «Squisita» yemek için olağan bir övgüdür. «Zuppa» koyu olur; makarnalı ya da pirinçli daha sulu çorbaya "minestra" denir.
  pt: Az önce tadılan yemek için «estava» kullanılır. Brezilyalılar "uma delícia" (tam bir lezzet) de der.
  ja: 'Türkçedeki gibi geçmiş zaman eki sıfata gelir: «-かった». «です» geçmişe çekilmez, yalnızca nezaket katar.'
not-ordered:
  from: 355cf8
  labels: ben | -me (olumsuzluk) | sipariş etmek | bu
  keywords: yanlış, hata, şikâyet, garson, istemedim, söylemedim
  glosses: tr:do = etmek | pt/pedi = ısmarladım | ja/頼んでいません = ısmarlamış-değil
  en: Geçmiş zamanı «didn't» taşır; bu yüzden «order» yalın biçiminde kalır.
  tr: 'Türkçe burada isimden fiil kurar: «sipariş» değişmez; olumsuzluk, zaman ve kişi ekleri «etmedim» üzerinde toplanır.'
  es: Yemek ısmarlamak "pedir" (istemek) fiiliyle söylenir. Vurgulu «-í» hem "ben"i hem geçmiş zamanı bildirir.
  de: «Das», istemediğiniz yemeği öne çıkarmak için başa gelir. Çekimli fiil ikinci sırada kalmalıdır; bu yüzden «ich» onun arkasına geçer.
  fr: Olumsuzluk asıl fiili değil, yardımcı fiil «ai» kelimesini sarar. «Commandé» burada komut vermek değil, ısmarlamaktır.
  it: 'Bu geçmiş zaman iki kelimeyle kurulur: «ho ordinato». «Non» ikisinin de önünde durur.'
  pt: «Isso» aslında "şu" demektir ama Brezilyalılar önlerindeki tabak için de bunu kullanır.
  ja: '«-いません» şimdiki durumu anlatır: ısmarlamış değilim. «は» bu yemeği ötekilerden ayırır.'
like-cheese:
  from: e81be8
  labels: sen | sevmek | peynir
  keywords: hoşlanmak, beğenmek, süt ürünü, damak tadı, kaşar
  glosses: pt/gosta = hoşlanmak | pt/de = -den
  en: Artikelsiz «cheese» genel olarak peynir demektir. "The cheese" tabaktaki belli peynir olurdu.
  tr: '«Sever» hem hoşlanmayı hem sevgiyi anlatır; İngilizce bunları ayırır. "Sen" ise fiile değil, soru ekine gelir: «misin».'
  es: '"Hoşuna gidiyor mu?" sorusundaki gibi özne peynirdir; bu yüzden «gusta», «queso» kelimesine göre çekilir.'
  de: «Magst», düzensiz "mögen" fiilinden gelir. "Isst du gern Käse?" (peyniri severek yer misin?) diye de sorabilirsiniz.
  fr: 'Sevilen şey, genel anlamda söylense bile artikel alır: burada «le». «Aimes» bir kişi için söylenirse sevgiyi ya da aşkı anlatır.'
  it: '"Hoşuna gitmek" kalıbındaki gibi özne peynirdir. Spagetti gibi çoğul bir şeyle «piace», "piacciono" olur.'
  pt: İspanyolca "gustar" fiilinin tersine «gosta» kişiyi özne yapar. "-den hoşlanmak" gibi, sevilen şeyden önce «de» ister.
  ja: «好き» fiil değil, sıfattır. Arkadaşlar arasında soru sormak için sesi yükseltmek yeter.
pass-salt:
  from: d89a5d
  labels: uzatmak | bana | artikel | tuz
  keywords: vermek, tuzluk, sofra, baharat, karabiber
  glosses: me = bana | take = al | en/Pass = uzat | fr/Passe = uzat | pt/passa = uzat | de/Gib = ver
  en: «Me», verilen şeyden önce gelirse edat almadan "bana" demektir. Sonra gelseydi "to me" denirdi.
  tr: «-sana» eki emri samimi bir ricaya çevirir. İngilizce ve Almancanın söylediği "bana" ise belli olduğu için düşer.
  es: «-me» (bana) emrin sonuna bitişir; aksan işareti vurgunun ilk hecede kaldığını gösterir.
  de: «Mal» aslında "bir kez" demektir. "Tuzu bir versene" sözündeki "bir" gibi emri yumuşatır.
  fr: Olumlu emirden sonra "me", «moi» olur ve fiile kısa çizgiyle bağlanır.
  it: «-mi» (bana) samimi emre bitişik yazılır. Tanımadığınız birine "mi passi il sale" dersiniz.
  pt: Brezilya'da konuşma dilinde cümle rahatça «me» ile başlar. Portekiz'de "passa-me o sal" denir.
  ja: Karşınızdakinden tuzu almasını istersiniz; size uzatacağı kendiliğinden anlaşılır. Samimi konuşmada nesne eki düşer.
contains-egg:
  from: b2c00c
  labels: o | içermek | yumurta
  keywords: alerji, malzeme, içindekiler, vegan, yumurtalı, yumurtasız
  glosses: de/drin = içinde
  en: Malzeme olarak «egg» ne artikel ne çoğul eki alır.
  tr: Türkçe "içermek" demek yerine «içinde» ve «var» ile sorar. Yemeğin kendisi yalnızca iyelik ekinde görünür.
  es: Yemek, malzemelerini "taşır". Bir tarife nelerin girdiği genellikle «lleva» ile söylenir.
  de: «Da» ile «drin» birlikte "içinde" demektir; konuşurken yumurtanın iki yanına ayrılırlar. Etiketlerde resmî "enthält" yazar.
  fr: «Est-ce que» soru geldiğini bildirir ve sırayı değiştirmez. «Œufs» kelimesinde f okunmaz, tekilinde ise okunur.
  it: «Uova» tekil görünür ama çoğuldur. Tek yumurta eril "uovo"dur; çoğulda dişil olur.
  pt: 'Tarif, malzemelerini "alır": «leva». Ambalajlarda "contém" (içerir) yazar.'
  ja: Cümlenin konusu yemek değil, yumurtadır. «入っています», içine girmiş ve hâlâ orada demektir.
prefer-tea:
  from: 5df1ee
  labels: ben | tercih etmek | çay | yerine | kahve
  keywords: yeğlemek, daha çok sevmek, içecek, favori, seçim
  glosses: tr:do = etmek
  en: «Prefer» iki ismi "than" (-den) ile değil, «to» ile karşılaştırır; tıpkı Türkçedeki "kahveye" gibi.
  tr: 'Hangi içeceğin kazandığını ekler gösterir: seçilen «-ı», öteki «-ye» alır. İngilizce bunu kelime sırası ve bir edatla yapar.'
  es: İki içecek de artikel alır; ikincisininki «al» içinde saklıdır. Vurgu işareti «té» (çay) ile "te" (seni) kelimelerini ayırır.
  de: Gündelik Almancada tercih, "gern" (seve seve) kelimesinin üstünlük biçimi «lieber» ile anlatılır. Hemen her fiille kullanılabilir.
  fr: «Au», "à" ile "le" kelimelerinin birleşimidir. Fiil olmasa "thé au café" kahveli çay gibi anlaşılırdı.
  it: '"Preferire" fiili, şimdiki zaman eklerinin çoğundan önce «-isc-» alır. Kaybeden içeceğin önüne «al» gelir.'
  pt: Kurala göre burada «a» gerekir; ama birçok Brezilyalı konuşurken "do que" (-den) der.
  ja: «より», Türkçedeki "-den" gibi daha az sevilenin ardına gelir ve karşılaştırmaya yeter. «紅茶» (siyah çay) "kızıl çay" diye yazılır.
not-decided:
  from: c62c0a
  labels: biz | -me (olumsuzluk) | karar vermek | henüz
  keywords: sipariş, seçmek, garson, hazır değiliz, bir dakika, kararsız
  en: «Yet» (henüz) sona gelir ve kararın yolda olduğunu sezdirir.
  tr: 'İngilizcedeki "decide" fiilinin yerine Türkçede iki kelime vardır: karar "verilir". "Biz" anlamını sondaki «-k» eki taşır.'
  es: «Todavía» tek başına "hâlâ" demektir. Ardından «no» gelince "henüz değil" olur.
  de: «Noch nicht», "henüz değil" demektir. Menü başında seçmekten söz edilir; «gewählt» aynı zamanda "oy vermiş" anlamına gelir.
  fr: «Pas encore», yardımcı fiille asıl fiilin arasına girer. Garson genellikle "vous avez choisi" (seçtiniz mi) diye sorar.
  it: «Ancora», fiilin iki parçasının arasına girer. «Deciso», "decidere" fiilinin düzensiz ortacıdır.
  pt: Türkçedeki gibi basit geçmiş zaman yeter. «Decidimos» biçimi "biz" için geçmişte de şimdiki zamanda da aynıdır.
  ja: Karar vereni anmadan, işin henüz kararlaşmadığını söylersiniz. Garsona genellikle böyle yanıt verilir.
same-for-me:
  from: f0584d
  labels: ben | almak (sipariş) | artikel | aynı
  keywords: sipariş, restoran, bana da, aynısı, ondan
  glosses: have = almak | me = ben | on = -e
  en: «I'll have» sipariş vermenin alışılmış yoludur. Gelecek zaman, o anda verilen kararı gösterir.
  tr: «-dan» eki, o tabağın kendisini değil, aynı türden bir tane istendiğini gösterir. Zamir de «Ben de» vurgusu için söylenir.
  es: «Para mí» (benim için) ile fiilsiz sipariş verilir. Cinsiyetsiz «lo», «mismo» kelimesini "aynı şey" yapar.
  de: «Das Gleiche» aynı türden bir başkasıdır. Titiz kullanımda "dasselbe", arkadaşınıza gelen porsiyonun ta kendisi olurdu.
  fr: Ne alacağınızı söyleyerek sipariş verirsiniz. «La même chose» (aynı şey) eril ya da dişil her yemeğe uyar.
  it: Sipariş için düz şimdiki zaman yeter. Daha kısası "lo stesso per me"dir.
  pt: Brezilyalılar «vou querer» ile sipariş verir; kelimesi kelimesine "isteyeceğim" demektir.
  ja: «にします» seçiminizi bildirir. «私» (ben) burada söylenir, çünkü «も», Türkçedeki "de" gibi, ardına geleceği bir kelime ister.
fork-missing:
  from: 591789
  labels: bir | çatal | eksik olmak
  keywords: çatal bıçak, servis, garson, kaşık, lazım
  glosses: es/Falta = eksiktir | de/fehlt = eksiktir | fr/manque = eksiktir | it/Manca = eksiktir | de/Es = dolgu-özne | fr/Il = dolgu-özne
  en: «Missing» burada sıfat gibi kullanılır. Cümleyi çevirip "we're missing a fork" da diyebilirsiniz.
  tr: İspanyolca, Almanca ve Fransızca burada "eksik olmak" anlamında bir fiil kullanır. Türkçede «eksik» sıfatı tek başına yüklem olur.
  es: «Falta» fiili genellikle öznesinden, yani eksik olan şeyden önce gelir. İki çatal için "faltan" denirdi.
  de: '«Es» burada yalnızca ilk sırayı doldurur. Cümleye çatalla başlarsanız kaybolur: "eine Gabel fehlt".'
  fr: «Il» kimseyi göstermez; bu yüzden kaç çatal eksik olursa olsun «il manque» tekil kalır.
  it: Yeni bilgi özne olduğu için «manca» fiilinden sonra gelir. «Forchetta» küçük bir "forca", yani yabadır.
  pt: Brezilyalılar burada süreklilik bildiren «está faltando» biçimini sever ve çatalı sona koyar. Portekiz'de "falta um garfo" denir.
  ja: Kelimesi kelimesine "çatal bir tane yetmiyor" denir. «一本» çatal, kalem, şişe gibi ince uzun şeyleri sayar.
eat-outside:
  from: 325ce9
  labels: -ebilmek | biz | yemek | dışarıda
  keywords: teras, bahçe, açık hava, masa, oturmak
  glosses: one = insan | would = geniş-zaman | es/Podemos = -ebiliriz | it/Possiamo = -ebiliriz | ja/外 = dışarı | ja/食べられます = yiyebilir
  en: «Eat outside» açık havada yemektir. Restorana gitmek anlamındaki "dışarıda yemek" ise "eat out" olur.
  tr: '"Ye-" kökü bu ekten önce «yi-» olur. "Biz" ise en sonda, «miyiz» içindedir.'
  es: Latin Amerika'da «afuera», İspanya'da "fuera" yeğlenir. Terası istemek için "en la terraza" ekleyin.
  de: '«Draußen», "dışarıda" demektir. "Dışarıya" için başka bir kelime gerekir: "hinaus" ya da "raus".'
  fr: «On», konuşma dilinde "biz" demektir; garsona karşı da kullanılır ve tekil fiil alır. Dışarıdaki masalar için "en terrasse" denir.
  it: Restoranda bu, dışarıda bir masa istemektir. Evde söylenince «mangiare fuori», Türkçedeki gibi, yemeğe çıkmak demektir.
  pt: «A gente» aslında "insanlar" demektir ama Brezilya'da gündelik "biz"dir. «Lá» olmasa yemeğe çıkmayı öneriyor sanılabilirdiniz.
  ja: «-られます» eki "-ebilmek" demektir. «外» isimdir; eylemin yerini göstermek için "-de" gibi «で» alır.
want-taste:
  from: f7ec0e
  labels: sen | istemek | tatmak | onu
  keywords: denemek, lokma, ikram, tadımlık, paylaşmak
  glosses: 'en:to = -mek | tr/Tadına = Tadına : tat + onun + -e'
  en: «Want» başka bir fiilden önce «to» ister. Hızlı konuşmada ikisi kaynaşıp "wanna" olur.
  tr: Buradaki Avrupa dillerindeki tek fiilin yerine Türkçede «tadına bakmak» deyimi var. Tadılan şey yalnızca iyelik ekinde görünür.
  es: «-lo» (onu) mastara bitişir. "La sopa" gibi dişil bir şey için "-la" olur.
  de: İkram ettiğiniz yiyecek için zamir gerekmez. «Mal», şöyle bir lokma almayı sezdirir.
  fr: Yiyecek göz önündeyse «goûter» nesnesiz kullanılır. İsim olarak çocukların ikindi kahvaltısı demektir.
  it: '"Assaggiare" yiyecek ve içecek tatmak için kullanılır. «-lo» (onu) alırken sondaki e düşer.'
  pt: Brezilyalılar belli olan "onu" zamirini çoğu kez söylemez. «Provar» giysi denemek ve kanıtlamak anlamlarına da gelir.
  ja: İkram ederken isteği yoklamak yerine "tadar mısın?" denir. «味見», tıpkı "tadına bakmak" gibi "tat" ve "bakmak" ile yazılır.
ate-too-much:
  from: 461ece
  labels: ben | yemek | çok fazla
  keywords: doydum, tokum, şiştim, tıka basa, mide
  glosses: too = fazla
  en: «Ate», "eat" fiilinin düzensiz geçmiş biçimidir. «Too» (fazla) bu anlamda fiilden sonra tek başına duramaz, «much» ister.
  tr: Aşırılığı «fazla» belirtir. «Çok» tek başına hem "bol" hem "aşırı" demek olabilir; İngilizce ikincisi için "too much" der.
  es: «Demasiado» tek kelimeyle "çok fazla" demektir. İspanya'da yemeğin hemen ardından "he comido demasiado" denir.
  de: Konuşma dilinde bu fiilin geçmiş zamanı «habe» ve ortaçla kurulur; miktar ikisinin arasına girer.
  fr: «Trop» gibi kısa miktar kelimeleri yardımcı fiilden sonra, ortaçtan önce gelir.
  it: «Troppo» hem sıfatlarla hem fiillerle "fazla" anlamını verir. Burada fiilin iki parçasından da sonra gelir.
  pt: '«Demais» nitelediği kelimeden sonra gelir. Övgü de olabilir: "bom demais", çok iyi demektir.'
  ja: «-すぎた», bir noktayı aşmak anlamındaki fiilden gelir. Fiil gövdesine eklenince o işin fazla kaçtığını anlatır.
cook-tonight:
  from: cb2ccb
  labels: ben | yemek yapmak | bu | akşam
  keywords: akşam yemeği, pişirmek, mutfak, bu gece, aşçı
  glosses: me = ben | who = ki-o
  en: «I'll» cümleyi bir teklif yapar; "I'm cooking" plan olurdu. «Tonight» tek kelimeyle "bu akşam" demektir.
  tr: 'Türkçe vurguyu sırayla verir: «ben» fiilin hemen önüne geçer. İngilizcedeki "cook" fiilinin yerine de "yemek yapmak" denir.'
  es: «Yo» sona konunca yemeği sizin yapacağınız vurgulanır. Bu akşam için şimdiki zaman yeter.
  de: Almancada "bugün akşam" denir. "Heute Nacht" derseniz herkes uyurken yemek yapmış olursunuz.
  fr: Fransızcada "je" genellikle ses tonuyla vurgulanmaz; gönüllü olurken «c'est moi qui» (yapacak olan benim) kalıbı kullanılır.
  it: «Sta-», "questa" (bu) kelimesinin kısalmışıdır. Fiilden sonraki «io», "bana bırak" anlamı katar.
  pt: '"Bu akşam" yerine "bugün geceleyin" denir. Akşam için gündelik ayrı bir kelime olmadığından «noite» hava kararınca başlar.'
  ja: «私が», işi yapacak kişi olarak sizi öne çıkarır. «作る» genel bir "yapmak" fiilidir; yemek olduğu durumdan anlaşılır.
never-drink:
  from: f2249e
  labels: ben | asla | içmek | alkol
  keywords: alkolsüz, alkol kullanmıyorum, bira, şarap, rakı
  en: «Never» fiilden önce gelir ve olumsuzluğu tek başına taşır; fiil olumlu kalır. Kısaca "I don't drink" demek de içkiyi anlatır.
  tr: «Hiç» burada fiildeki «-me-» ile birlikte "asla" olur. İngilizce ve Almancada ise tek olumsuz kelime yeter.
  es: Latin Amerika'da içmek için genellikle «tomo» (alırım), İspanya'da "bebo" denir. «Nunca» başta olunca ayrıca "no" gerekmez.
  de: «Nie» fiilden sonra gelir, çünkü düz cümlede çekimli fiil ikinci sırada durur. Fiil ayrıca olumsuz yapılmaz.
  fr: «Jamais», "pas" kelimesinin yerini alır ve «ne» ile eşleşir. «Alcool» kelimesindeki çift o, tek ve kısa okunur.
  it: '«Non» ile «mai» fiili sararak "hiç içmem" anlamını verir. İçki içmeyen kişi için tek bir kelime de vardır: "astemio".'
  pt: Fiilden önceki «nunca» olumsuzluk için tek başına yeter. «Álcool» kelimesinde vurgu ilk hecededir.
  ja: «お酒» yalnızca pirinç şarabı değil, her tür içkidir. «全く», Türkçedeki "hiç" gibi olumsuz fiille birlikte kullanılır.
more-bread:
  from: a896d7
  labels: biraz | daha | ekmek | lütfen
  keywords: ilave, ekstra, sepet, somun, restoran
  en: «Bread» sayılamadığı için «a little» alır. Küçük ekmekleri sayarken "a few more" (birkaç tane daha) denir.
  tr: «Biraz», "bir" ile «-az» kelimelerinin birleşimidir; buradaki dillerin çoğu aynı sözü iki kelimeyle yazar. Sıra İngilizcedekiyle aynıdır.
  es: «Un poco» isimden önce «de» ister; «más» (daha) ikisinin arasına girer.
  de: Biraz daha isterken, başka yerde "hâlâ" demek olan «noch» kullanılır. «Bisschen» aslında "küçük ısırık" demekti.
  fr: Aynı şeyden biraz daha isterken «encore» başa gelir. Ekmek anlamındaki «pain» genizden söylenir; n ayrıca duyulmaz.
  it: «Po'», "poco" kelimesinin kısaltılmışıdır; bu yüzden vurgu işaretiyle değil, kesme işaretiyle biter.
  pt: «Mais» (daha), "mais um" (bir tane daha) sözündeki gibi başa gelir. «Pão» genizden söylenir.
  ja: «もう» miktardan önce "daha", başka yerde "çoktan" demektir. «パン» Portekizceden alınmıştır.
how-to-eat:
  from: 55ae7e
  labels: nasıl | insan (herkes) | yemek | bu
  keywords: sofra adabı, görgü, yemek çubuğu, yöresel yemek, usul
  glosses: one = insan
  en: Buradaki «you» karşınızdaki kişi değil, genel olarak insanlardır. Türkçe aynı anlamı edilgenle verir.
  tr: «Yenir» içindeki «-n-» fiili edilgen yapar ve yiyeni cümleden siler. İngilizce burada "you", Almanca "man" zamirini kullanır.
  es: «Se», Türkçedeki edilgen eki gibi, yiyeni cümleden çıkarır. Vurgu işareti «cómo» (nasıl) ile "como" (yerim) kelimelerini ayırır.
  de: '«Man» genel olarak insanlar demektir: insan bunu nasıl yer? «Isst» tıpkı "ist" (-dir) gibi okunur.'
  fr: Fransızca, yemeğin nasıl "kendini yediğini" sorar. Bir işin genelde nasıl yapıldığı çoğu kez böyle anlatılır.
  it: '«Si» soruyu genelleştirir: bu nasıl yenir? "Come si dice" (nasıl denir) sözünde de geçer.'
  pt: «Como» burada "nasıl" demektir ama "yerim" ile aynı yazılır. «Se» varken yiyen belli biri değildir.
  ja: «どうやって» (nasıl yaparak) yöntemi sorar. Özne olmadığı için soru herkes için geçerlidir.
pizza-to-go:
  from: 8e4f74
  labels: iki | pizza | paket (götürmek için)
  keywords: gel al, paket servis, al götür, sipariş, pizzacı
  glosses: en:to = için
  en: «To go» Amerikan kullanımıdır; karşıtı "for here" (burada yemek için) olur. İngilizler "to take away" der.
  tr: 'Buradaki Avrupa dilleri sayıdan sonra ismi çoğul yapar; Türkçede «pizza» tekil kalır. Götürmekten de söz edilmez: «paket olsun» yeter.'
  es: Yemek "taşımak için" alınır. Oturup yiyecekseniz "para comer aquí" deyin.
  de: «Mitnehmen» isim olarak kullanılan bir fiildir; bu yüzden büyük harfle başlar. Çoğul «Pizzen» de "Pizzas" da olabilir.
  fr: Tezgâhta «à emporter» (götürmek için) ile "sur place" (yerinde) arasında seçim yaparsınız.
  it: 'Bu ismin çoğulunda son ünlü değişir: «pizze». "Da portare via" (alıp götürmek için) sözünü de duyarsınız.'
  pt: Brezilya'da paket "yolculuk için" istenir; Portekiz'de "para levar" denir. «Duas», "dois" sayısının dişil biçimidir.
  ja: «二枚» pizzadan bilete kadar yassı şeyleri sayar. «持ち帰り», "taşımak" ile "eve dönmek" fiillerini birleştirir.
share-dessert:
  from: 1217ad
  labels: biz | paylaşmak | bir | tatlı
  keywords: bölüşmek, ortaya, pasta, dondurma, restoran
  glosses: us = biz | let = hadi
  en: Buradaki «'s», "is" değil "us" (bizi) kısaltmasıdır. «Dessert» çift s ile yazılır; tek s ile "desert" çöl demektir.
  tr: İngilizce ile Almancanın ayrı kelimelerle yaptığı öneriyi «-alım» eki yapar. «Tatlı», İtalyancadaki gibi, isimleşmiş bir sıfattır.
  es: 'Öneriyi tek bir ünlü yapar: "compartimos" paylaşıyoruz, «compartamos» paylaşalım demektir.'
  de: «Lass uns», "-elim" ekinin işini görür; asıl fiil sona gider. «Nachtisch», "nach" (sonra) ile "Tisch" (masa, sofra) kelimelerinden oluşur.
  fr: '"Biz" çekimi zamirsiz kullanılınca "-elim" anlamını verir. «-ons» önündeki e, g harfinin j okunmasını sağlar.'
  it: «Dividiamo» hem "bölüşüyoruz" hem "bölüşelim" demektir. Hangisi olduğunu ses tonu ve durum gösterir.
  pt: Mastardan önceki «vamos» burada "-elim" anlamını verir. İspanyolcada "sobremesa" tatlı değil, yemek sonrası sohbettir.
  ja: «-よう» eki "-elim" demektir. «デザート» da «シェア» da İngilizceden alınmıştır.
rice-cold:
  from: e5e29c
  labels: benim | pilav | olmak | soğuk
  keywords: şikâyet, ısıtmak, soğumuş, garson, pirinç
  en: «Rice» sayılamayan bir isimdir, bu yüzden fiil tekildir. Pirinç de pilav da aynı kelimeyle söylenir.
  tr: Türkçe "pilav" ile pirinci ayırır; buradaki Avrupa dilleri ikisine aynı kelimeyi kullanır. Onların ayrı yazdığı "benim" de «-ım» ekidir.
  es: «Está» pilavın o anki durumunu anlatır. "Es frío", soğuk yenen bir yemeği düşündürürdü.
  de: '"Benim" için «mein», "-dir" için «ist» gerekir; isim iyelik eki almaz. «Reis» hem pirinç hem pilav demektir.'
  fr: «Mon», konuşan kim olursa olsun eril «riz» kelimesine uyar. «Riz» ve «froid» kelimelerinin son harfi okunmaz.
  it: 'İtalyanca, iyelik kelimesinin önüne çoğu kez bir de artikel koyar: «il mio».'
  pt: Soğumuş yemek «frio», bilerek soğutulmuş yemek "gelado" olur. Portekiz'de cümle "o meu" ile başlar.
  ja: «冷めています», sıcak bir şeyin soğuduğunu anlatan fiildir. «ご飯» hem pişmiş pirinç hem genel olarak öğün demektir.
smells-good:
  from: 4de98d
  labels: o | kokmak | güzel
  keywords: koku, mis gibi, aroma, nefis, övgü
  glosses: pt/cheiro = koku | ja/匂い = koku
  en: «Smells» bu anlamda sıfat alır; bu yüzden zarf "well" değil, «good» denir.
  tr: Türkçe özne söylemeden iki kelimeyle yetinir. «Güzel» önemlidir, çünkü tek başına «kokuyor» genellikle kötü kokuyu anlatır.
  es: «Rico» insan için "zengin", yemek için "lezzetli" demektir. «Huele», "oler" fiilinden gelir ve okunmayan bir h alır.
  de: «Riecht» kokunun iyi mi kötü mü olduğunu söylemez, «gut» ister. "Duften" ise tek başına güzel kokmak demektir.
  fr: «Sent», "hissetmek" anlamına da gelen "sentir" fiilindendir. Burada "bien" değil, «bon» alır.
  it: 'İtalyanlar ünlemi isimle kurar: ne güzel koku! «Profumo» parfüm için de sos için de kullanılır.'
  pt: «Que» ile bir isim, fiilsiz ve artikelsiz bir ünlem kurar. Sıfat sona gelir.
  ja: 'Bütün cümle bir sıfatla bir isimden ibarettir. Kötü koku için ayrı bir kelime vardır: "kusai".'
already-eaten:
  from: acbf6f
  labels: sen | yemek | çoktan
  keywords: öğle yemeği, akşam yemeği, aç mısın, tok, öğün
  en: «Already», yanıtın evet olabileceğini düşündüğünüzü sezdirir. "Yet" ile soru yansız olur.
  tr: Buradaki öteki dillerin eklediği "çoktan" Türkçede gerekmez. Bu geçmiş zamanda kişi eki fiilde kalır, «mi» eksiz gelir.
  es: Latin Amerika burada basit geçmişi kullanır; İspanya'da "¿ya has comido?" denir. Meksika ve İspanya'da çoğu kez öğle yemeği kastedilir.
  de: «Schon» hem "çoktan" demektir hem de işin olup bitip bitmediğini sorar. İki noktayla yazılan "schön" ise "güzel"dir.
  fr: «Déjà» fiilin iki parçası arasında durur. Sona bir yemek adı eklerseniz "onu hiç yedin mi?" anlamına gelebilir.
  it: «Già», yardımcı fiille ortacın arasına girer. «Hai», Türkçe "ay" gibi okunur.
  pt: «Já» basit geçmişle birlikte işin olup bittiğini anlatır. Evet demek için tek başına «já» yeter.
  ja: «ご飯» aslında pişmiş pirinçtir ama her öğün için kullanılır. Yemediyseniz "mada" (henüz değil) deyin.
which-wine:
  from: 2d8475
  labels: hangi | şarap | olmak | tatlı | daha
  keywords: sek, karşılaştırmak, seçmek, şişe, içki
  glosses: en/sweeter = daha-tatlı | de/süßer = daha-tatlı
  en: Kısa sıfatların çoğu "daha" anlamını «-er» ekiyle alır. «Which» az sayıda seçenek olduğunu sezdirir.
  tr: İngilizce ve Almancanın ekle yaptığını Türkçe burada ayrı bir kelimeyle, «daha» ile yapar. «Hangi» varken soru eki gerekmez.
  es: İsimden önce "hangi" için genellikle «qué» denir; Latin Amerika'nın birçok yerinde "cuál vino" da kullanılır.
  de: Uzun sıfatlarda bile "daha" anlamını «-er» verir. Şarap listesinde "lieblich" oldukça tatlı demektir.
  fr: Fransızca iki şey arasında bile "en tatlısını" sorar. «Doux» şarapta "tatlı", başka yerde "yumuşak" demektir.
  it: Sıfat burada ek almaz; karşılaştırmayı, Türkçedeki "daha" gibi, «più» yapar. Şarapta «dolce» kelimesinin karşıtı "secco"dur.
  pt: Karşılaştırma «mais» (daha) ile kurulur. Brezilya'da tatlı sofra şarabının etiketinde "suave" yazar.
  ja: Sıfatların üstünlük biçimi yoktur. «どちら» iki seçenek sunar; böylece «甘い», "daha tatlı" anlamını kazanır.
glass-red-wine:
  from: 87d44e
  labels: bir | kadeh | kırmızı | şarap | lütfen
  keywords: içki, sipariş, bar, alkol, bardak, restoran
  en: «Of» kadehi içindekine bağlar. "Wine glass" ise yalnızca şarap kadehi, yani kabın kendisidir.
  tr: «Kadeh» içeceğin önüne doğrudan gelir; buradaki Avrupa dillerinin çoğu araya bir edat koyar. Renk de isimden önce söylenir.
  es: Kırmızı şaraba "rojo" değil, «tinto» (boyalı) denir ve renk isimden sonra gelir. «Copa» ayaklı kadeh, "vaso" bardaktır.
  de: 'Renk ile içecek tek kelime olur: «Rotwein». Türkçedeki gibi, «Glas» kelimesini edatsız izler.'
  fr: Renkler genellikle isimden sonra gelir; bu yüzden «rouge», «vin» kelimesini izler. Kafede "un verre de rouge" demek yeter.
  it: «Rosso» (kırmızı) şaraptan sonra gelir. «Calice» ayaklı kadehtir; genel kelime "bicchiere"dir.
  pt: Kırmızı şaraba "vermelho" değil, «tinto» denir ve renk sonra gelir. Portekiz'de «uma taça» yerine "um copo" isteyin.
  ja: Önce içecek, sonra miktar söylenir. «一杯», "bir" ile bardak, fincan ve kâse sayma sözünün birleşimidir.
good-but-salty:
  from: e8f752
  labels: olmak (güzel) | güzel | ama | olmak (tuzlu) | çok | tuzlu
  keywords: tuz, tat, lezzet, baharat, yorum
  en: «But» virgülden sonra ikinci cümleciği açar. İkinci «it's» atılsa da anlam değişmez.
  tr: «Ama» iki cümleciği bağlar; ikisinde de özne ya da "olmak" fiili gerekmez. «Tuzlu», "tuz" ile «-lu» ekinden oluşur.
  es: «Pero» bir kusur ekler; "sino" ise olumsuz bir sözü düzeltir. Bu porsiyonun tadı anlatıldığı için iki yanda da «está» vardır.
  de: «Aber» sonrasında «es ist» yinelenmeyebilir. Öteki "ama" olan "sondern" yalnızca olumsuz bir sözü düzeltir.
  fr: Tek bir «c'est», «mais» kelimesinin iki yanına da yeter. «Salé» iki hecelidir; tek heceli "sale" kirli demektir.
  it: «Ma» ikinci cümleciği açar; konuşurken "però" da denir. İki «è» de özne zamiri istemez.
  pt: «Mas» ikinci cümleciği açar. Birçok Brezilyalı onu tıpkı "mais" (daha) gibi söyler.
  ja: «けど» (ama) ikinci cümleciği açmaz, birincisini kapatır; bu yüzden durak ondan sonra gelir.
