have-children:
  from: 0d2da4
  labels: siz | sahip olmak | çocuklar
  keywords: evlat, oğul, kız, çoluk çocuk, anne baba
  glosses: you-have = sahipsiniz | your = sizin | some = bazı | it/Ha = sahipsiniz
  en: «Do» burada soruyu belli eder. Yanıt tek çocuk olabilse de çoğul «children» ile sorulur.
  tr: Buradaki Avrupa dilleri "çocuklara sahip misiniz?" der. Türkçe, çocuğun var olup olmadığını sorar; tekil her sayıyı kapsar.
  es: «Hijos» (oğullar), her yaştan kızları da kapsar. "Niños" ise kimin olursa olsun küçük çocuklardır.
  de: Soru için «haben» fiilini başa almak yeter. «Kinder», "Kind" (çocuk) kelimesinin çoğuludur.
  fr: İsim burada yalın duramaz; bu yüzden «des» alır. «Enfants» her yaşta olabilir.
  it: «Figli», yetişkin de olsa oğullar ve kızlardır. Kibar «ha», "o" için kullanılan biçimle aynıdır.
  pt: Eril çoğul «filhos» kızları da kapsar. "Crianças" evlat değil, genel olarak çocuklardır.
  ja: Türkçedeki gibi çocukların var olup olmadığı sorulur. «お子さん» yalnızca başkasının çocuğudur; "sizin" işini de görür.
my-wife:
  from: c4eaca
  labels: bu | olmak | benim | eş (kadın)
  keywords: karım, hanımım, tanıştırmak, evli, hayat arkadaşı
  en: Kişi yanınızda dursa da tanıştırma genellikle "she" ile değil, Türkçedeki gibi «this» (bu) ile başlar.
  tr: Buradaki öteki dillerin hepsi eşin kadın olduğunu söyler; «eşim» cinsiyet göstermez. Fiil de ayrı bir "benim" de gerekmez.
  es: İspanya'da çoğu kez "mi mujer" (kadınım) denir. «Esposa» kelimesinin çoğulu "kelepçe" de demektir.
  de: «Frau» kadındır; «meine» onu eşiniz yapar. Cinsiyetsiz «das» ile herkes tanıştırılabilir.
  fr: '"Buraya bak" sözünden gelen «voici», "işte" demektir. «Femme» hem kadın hem eştir.'
  it: «Mia» genellikle önüne "la" ister; ama «moglie» gibi tekil bir akrabalık adından önce artikel çoğunlukla düşer.
  pt: «Esta», «a» ve «minha» birbirine uyarak dişildir. "Minha mulher" (karım) da aynı ölçüde yaygındır.
  ja: «妻» kendi eşinizdir; bu yüzden "benim" gerekmez. Başkasının eşine "okusan" denir.
two-sisters:
  from: 9bd22c
  labels: ben | sahip olmak | iki | kız kardeşler
  keywords: abla, kardeş, bacı, aile, kaç kardeşsiniz
  glosses: I-have = sahibim | it/Ho = sahibim
  en: «Sisters» yaş hakkında bir şey söylemez; ablaları da kapsar. Ayırmak için "older" ya da "younger" eklenir.
  tr: Buradaki Avrupa dillerindeki tek kelime Türkçede ikidir ve «iki» ardından tekil kalır. "Sahibim" yerine de "var" denir.
  es: «-as», ikisinin de kadın olduğunu söyler. "Dos hermanos" iki erkek ya da bir kız bir erkek olabilir.
  de: «Schwestern» çoğulu «-n» ile yapar. Kız erkek karışık "kardeşler" için gündelik kelime "Geschwister"dir.
  fr: «Sœurs» kelimesinde o ile e bitişik yazılır. Çoğul s okunmaz; sayıyı kulağa yalnızca «deux» söyler.
  it: Tekil "sorella", çoğulu ek alarak değil, son ünlüsünü «-e» yaparak kurar.
  pt: 'İki sayısının cinsiyeti vardır: kız kardeşler «duas», erkek kardeşler "dois" alır.'
  ja: 'Japonca da Türkçe gibi yaşa göre ayırır: «姉» abla, "imōto" küçük kız kardeştir. «二人» yalnızca insanları sayar.'
not-married:
  from: 57ef37
  labels: ben | olmak | değil | evli
  keywords: bekâr, bekarım, medeni hâl, eş, evlenmedim
  glosses: not = değil
  en: «Not», "am" fiilini doğrudan izler. "Olmak" fiili burada yardımcı "do" istemez.
  tr: '«Evli», İspanyolca ve Portekizcedeki karşılığı gibi "ev"den türer. Sıfatı olumsuz yapan "değil", kişi ekini de alır: «değilim».'
  es: «Casada», tıpkı "evli" gibi "casa" (ev) kelimesine dayanır. Erkekler "casado" der; «estoy» yerine "soy" da duyulur.
  de: «Verheiratet» durumu, "geheiratet" evlenme olayını anlatır. Formlarda bekâr, "ledig" diye geçer.
  fr: Erkekler "marié" yazar; okunuş aynıdır. İsim olarak "la mariée" gelindir.
  it: «Sposata», "sposare" (evlenmek) fiilinden gelir. Erkekler "sposato" der.
  pt: Medeni hâl genellikle «sou» alır. "Estou casada", "on yıldır evliyim" gibi bir süre içindir. Erkekler "casado" der.
  ja: «-ていません» şimdiki bir durumu yadsır. «-てい-» atılırsa "evlenmeyeceğim" demiş olursunuz.
live-with-parents:
  from: 8a9a1e
  labels: ben | yaşamak | ile | benim | anne baba
  keywords: anne, baba, ebeveyn, aile evi, annemlerle, oturuyorum
  en: Geniş zamandaki «live» bunu yerleşik bir düzen olarak sunar. "I'm living with my parents" geçici olduğunu sezdirir.
  tr: Buradaki öteki dillerde anne baba için tek bir kelime vardır; Türkçe burada "aile" der. "Benim" («-m-») de edat («-le») da ektir.
  es: '"Baba" kelimesinin çoğulu anne babayı anlatır. Latin Amerika''da "mis papás" da aynı ölçüde yaygındır.'
  de: '«Bei», evin onların olduğunu söyler: yanlarında. "Mit", evi eşit olarak paylaştığınızı düşündürürdü.'
  fr: «Chez», "evinde" anlamını küçük bir kelimeye sığdırır.
  it: Konuşurken «genitori» çoğu kez atılır; çünkü «i miei» zaten "bizimkiler" demektir.
  pt: «Pais», "pai" (baba) kelimesinin çoğuludur. Vurgu işaretiyle yazılan "país" ise ülkedir.
  ja: «と», "ile" gibi isimden sonra gelir. «両親», "her iki" ve "ebeveyn" ile yazılır.
daughter-five:
  from: ea77df
  labels: benim | kız (evlat) | olmak | beş | yaş
  keywords: yaş, çocuk, kaç yaşında, evlat, küçük
  glosses: has = sahip | es/años = yıl | fr/ans = yıl | it/anni = yıl | pt/anos = yıl
  en: Yaşı söylemek için sayı yeter. "Years" eklerseniz "old" da eklemelisiniz.
  tr: İspanyolca, Fransızca, İtalyanca ve Portekizcede yıllara "sahip olunur". Türkçe «yaşında» der; "yaş", takvim yılından ayrı bir kelimedir.
  es: Yaş, sahip olunan bir şeydir. «Años» kelimesinde n üzerindeki dalgalı çizgiyi atlamayın; onsuz ayıp bir kelime olur.
  de: Yaş "olmak" fiiliyle söylenir; kelimesi kelimesine "kızım beştir". "Jahre alt" (yaşında) söylenmeyebilir.
  fr: Kızın beş yılı "vardır"; «ans» atılamaz. «Fille», "kız" gibi, iyelikle "evlat" anlamını kazanır.
  it: İtalyancada yıllara «ha» ile sahip olunur. «Anni» kelimesindeki çift n'yi uzatın; tek n ile ayıp bir kelime olur.
  pt: 'Yıllara «tem» ile sahip olursunuz; doğum gününüzde ise onları "yaparsınız": "fazer anos".'
  ja: «-歳», yaş sayma sözüdür. Yalın «娘» kendi kızınızdır; başkasınınki "-san" alır.
look-like-father:
  from: 474124
  labels: sen | benzemek | -e | senin | baba
  keywords: tıpkı, çekmişsin, benzerlik, kopyası, hık demiş
  glosses: like = gibi
  en: «Look like» burada görünüşle ilgilidir. "You take after your father" (babana çekmişsin) huyu da kapsar.
  tr: 'İngilizcedeki üç kelime «babana» içine sığar: sondaki iki harf "senin" ile edatın yerini tutar.'
  es: Tek başına «pareces», "görünüyorsun" demektir. Dönüşlü «te» ile «a» onu "birine benzemek" yapar.
  de: «Siehst» ile «ähnlich» babayı arasına alır. "-e" ekinin işini, yönelme biçimi «deinem» görür.
  fr: '«Ressembles», Türkçedeki gibi "-e" ister: «à». Çift s ile yazılır.'
  it: «Assomigli» görünüşü de huyu da kapsar. "Tıpkı babansın" demek için "sei tutto tuo padre" deyin.
  pt: Portekizcede biri "ile" benzeşilir. Brezilyalılar "você é a cara do seu pai" (babanın yüzüsün) da der.
  ja: Benzerlik kalıcı bir durumdur; fiil bu yüzden "-yor" gibi «-てる» alır. Yakın arkadaşın babası bile «お-» ve «-さん» ile anılır.
brother-taller:
  from: 5e6808
  labels: benim | kardeş (erkek) | olmak | daha uzun | -den | ben
  keywords: ağabey, boy, karşılaştırma, kardeş, kısa, uzun boylu
  glosses: me = ben | of = -den | ja/兄 = ağabey
  en: Kısa sıfatların çoğu «-er» ile karşılaştırılır. «Than me» gündelik, "than I" resmîdir.
  tr: Karşılaştırmaya «-den» yeter; "daha" bile gerekmez. İngilizce "brother" kelimesinin tersine «abim», kardeşin büyük olduğunu da söyler.
  es: «Más», "daha" demektir. Burada «que» ardından "mí" değil, yalın «yo» gelir.
  de: '"Groß" hem "büyük" hem "uzun boylu" demektir. «Größer» biçiminde «-er» alırken o''su ö olur.'
  fr: «Grand» fiilden sonra boyu anlatır. İsimden önce, "mon grand frère" sözündeki gibi, "abim" demek olur.
  it: Karşılaştırmada zamirden önce "-den", «di» olur. "Più grande" genellikle yaşça büyük olduğunu söylerdi.
  pt: «Alto» uzun, yüksek ve yüksek sesli demektir. "-den" için «que» ya da daha uzun "do que" kullanılır.
  ja: Sıfat karşılaştırma eki almaz; «より», Türkçedeki "-den" gibi karşılaştırmaya yeter. «兄» ağabey, "otōto" küçük erkek kardeştir.
only-child:
  from: dc57ce
  labels: ben | olmak | tek | çocuk
  keywords: kardeşim yok, kardeşsiz, evin tek çocuğu, aile, biricik
  en: Sıfat olan «only» genellikle "the" ya da "my" ardından gelir; ama bu kalıp «an» alır. Yetişkinler için de söylenir.
  tr: Buradaki Latin kökenli diller konuşanın kız mı oğul mu olduğunu söyler; Türkçe söylemez. «-um» burada iyelik değil, kişi ekidir.
  es: Kadınlar artikelsiz "tek kızım" der. Erkekler "hijo único" der.
  de: «Einzel-», "Einzelzimmer" (tek kişilik oda) kelimesindeki "tek"tir. Meslek adı gibi, bu kelime de artikel istemez.
  fr: «Unique» burada "eşsiz" değil, "tek" demektir. Erkekler "fils unique" der.
  it: «Figlia unica» olanın hiç kardeşi yoktur; "l'unica figlia" olanın erkek kardeşi olabilir. Erkekler "figlio unico" der.
  pt: İki kelime de konuşanın kadın olduğunu gösterir; sıfat sonra gelir. Erkekler "filho único" der.
  ja: «一人», "tek kişi" ya da "yalnız" demektir. «-っ子» bir çocuk türünü adlandırır; "suekko" en küçük çocuktur.
expecting-baby:
  from: 54f36c
  labels: biz | beklemek | bir | bebek
  keywords: hamile, gebelik, doğum, çocuk, müjde
  en: «We're expecting» tek başına yeter. Nesne olmasa da herkes bebeği anlar.
  tr: Buradaki Avrupa dilleri "bir" der; Türkçede yalın isim fiilin önünde durur. «-uz» eki haberi iki ebeveynin ağzından verir.
  es: «Esperando» hem beklemek hem ummaktır. «Bebé» kelimesinin sonunu vurgulayın; "bebe", "içer" demektir.
  de: «Er-» ön eki, "warten" (beklemek) fiiline beklenti anlamı katar. "Wir bekommen ein Baby" (bebeğimiz oluyor) de yaygındır.
  fr: Türkçedeki gibi, otobüs beklemekle aynı fiil kullanılır. «Nous» kelimesinin s'si fiile z sesiyle ulanır.
  it: Cinsiyet belli olana kadar eril «bambino» ikisine de yeter. Kız için "una bambina" deyin.
  pt: Brezilya'da kapalı bir son ünlüyle «bebê» yazılır. Portekiz'de açık ünlüyle "bebé" denir.
  ja: Anne babadan söz edilmez. Her tür plan için kullanılan «予定» ile, bir bebeğin doğmasının beklendiği söylenir.
husband-cooks:
  from: f46a6b
  labels: benim | koca | yemek yapmak | iyi
  keywords: eşim, mutfak, aşçı, pişirmek, eli lezzetli
  en: '"Good" sıfatı, fiili nitelerken «well» olur. İngilizce burada ismi de sever: "he''s a good cook" (iyi aşçıdır).'
  tr: Buradaki Avrupa dillerindeki tek fiilin yerine Türkçede yemek "yapılır". «-ar» eki şu anı değil, alışkanlığı ve beceriyi anlatır.
  es: «Cocina» hem "yemek yapar" hem "mutfak" demektir. İspanya'da "marido", «esposo» kelimesinden daha yaygındır.
  de: '"Kocam" demek için "adamım" denir. «Gut», "iyi" gibi hem sıfat hem zarftır.'
  fr: «Cuisine» burada fiildir; ama mutfak da demektir. "Cuire" ise yemeğin tavada pişmesidir.
  it: Yemek «bene» (zarf) yapılır; ortaya çıkan yemek ise "buono" (sıfat) olur.
  pt: «Cozinha» fiili, "mutfak" kelimesiyle aynı yazılır. İçindeki nh, "banyo" kelimesindeki ny gibi okunur.
  ja: '"Kocamın yemeği ustacadır" demeye benzer. «は» konuyu, «が» ise iyi olduğu şeyi gösterir.'
marry-in-june:
  from: c6f9e8
  labels: biz | evlenmek | -de | haziran
  keywords: düğün, nikâh, nişanlı, evlilik, tarih
  glosses: one = insan
  en: '"-ing" biçimi, "-yor" gibi ayarlanmış gelecek için de kullanılır. «Getting», evli hâle gelmeyi gösterir.'
  tr: «Evlen-», İspanyolca ve Portekizcedeki karşılığı gibi "ev" kökünden türer. Onların istediği ayrı zamir gerekmez.
  es: «Nos casamos» geçmiş zaman da olabilir; bu haziranın gelecek mi geçmiş mi olduğunu yalnızca bağlam söyler.
  de: «Heiraten» tek başına yeter; dönüşlü zamir istemez. Ay adları artikel alır; burada o, «im» içinde gizlidir.
  fr: «On» konuşma dilindeki "biz"dir ve tekil fiil alır. «Se» olmasa başkasını evlendiriyor olurdunuz.
  it: Kesin plan şimdiki zamanla söylenir. Ay adları genellikle «a» ardından gelir ve küçük harfle yazılır.
  pt: «Vamos» ile mastar, gündelik gelecek zamandır. Brezilyalılar konuşurken «nos» zamirini çoğu kez atar.
  ja: Aylar numaralıdır; haziran «六月», yani altıncı aydır. «んだ», kişisel bir haberi paylaşma havası verir.
grandma-taught:
  from: f2a62f
  labels: benim | büyükanne | öğretmek | bana | bunu
  keywords: babaanne, nine, büyükanne, öğrendim, tarif, gelenek
  glosses: me = bana | en:taught = öğretti | es:taught = öğretti | pt:taught = öğretti | by = -den
  en: '«Taught» edatsız olarak art arda iki nesne alır: önce öğreneni, sonra öğretileni.'
  tr: Buradaki öteki dillerde tek bir "büyükanne" vardır; «anneannem» hangi taraftan olduğunu da söyler. Fiilin önünde durduğu için vurgu ondadır.
  es: «Enseñó» hem "öğretti" hem "gösterdi" demektir. Vurgu kayarsa "enseño", "öğretirim" olur.
  de: Türkçedeki gibi cümleyi nesne «das» açar; özne geç gelir. «Beigebracht», konuşmada "gelehrt" kelimesinden çok daha yaygındır.
  fr: «Appris» hem "öğrendi" hem "öğretti" demektir; kime öğretildiğini «m'» gösterir. «Mamie» anne değil, ninedir.
  it: Yeni bilgi nine olduğu için sona gelir. "Mi", başka bir zamirden önce «me» olur.
  pt: Açık o ile «avó» nine, kapalı o ile "avô" dededir.
  ja: «教わった», "ondan öğrendim" demektir; söylenmeyen özne öğrenendir. A'yı uzatın; kısa "obachan" teyzedir.
father-retired:
  from: 0cebd0
  labels: benim | baba | olmak | emekli
  keywords: emeklilik, emekli maaşı, çalışmıyor, iş, peder
  en: «Is retired» şimdiki hayatını anlatır. «Is» olmazsa cümle "emekli oldu" demektir.
  tr: Almanca, Fransızca ve İtalyanca "emeklilikte" der. Türkçede "emek" kökünden türeyen «emekli», fiilsiz yüklem olur.
  es: «Jubilado», "jübile" ile akrabadır; ama yalnızca sporcular için değil, her emekli için kullanılır.
  de: Kelimesi kelimesine "babam emekli maaşında" denir. «Rente» kira değildir; kiraya "Miete" denir.
  fr: «Retraite» emeklilik, emekli maaşı ve ayrıca geri çekilme demektir.
  it: '«Pensione» burada pansiyon değil, emekliliktir. Emekli olmak, oraya gitmektir: "andare in pensione".'
  pt: «É», «aposentado» kelimesini bir meslek gibi sunar. Portekiz'de emekliye "reformado" denir.
  ja: Başkalarına karşı kendi babanız yalın «父» olur. Evde ona "otōsan" dersiniz.
how-met:
  from: 44b05a
  labels: nasıl | siz | ikiniz | tanışmak
  keywords: çift, tanışma, ilişki, aşk hikâyesi, nerede tanıştınız
  glosses: you-are = -siniz | are = -siniz
  en: «You» hem "sen" hem "siz"dir; çifti kastettiğinizi «two» gösterir. "Birbirinizle" söylenmeden anlaşılır.
  tr: İspanyolca, Almanca ve Fransızcanın ayrı yazdığı "birbirini", «tanı-» köküne gelen «-ş-» ekidir. «-nız» burada nezaket değil, gerçek çoğuldur.
  es: Bu geçmiş zamanda "tanımak", ilk kez karşılaşmak demektir. İspanya'da arkadaşlara "¿cómo os conocisteis?" diye sorulur.
  de: Tanışmak, "tanımayı öğrenmek"tir. «Ihr», iki ya da daha çok arkadaşa söylenen "siz"dir.
  fr: Samimi konuşmada soru kelimesi sona gelebilir. İlk «vous» çifttir; ikincisi "birbirinizi" demektir.
  it: «Vi», "-ş-" eki gibi işi karşılıklı yapar; böyle fiiller geçmişi "olmak" ile kurar. İki kadın için "conosciute" deyin.
  pt: '"Você" zamiri, düz bir çoğul s''si alıp «vocês» olur. «Conheceram» tanışmaktır; buluşmak "encontrar" olur.'
  ja: «二人» (iki kişi), "siz" yerine geçer. «知り合った», "tanımak" ile "-ş-" ekinin işini gören bir fiili birleştirir.
baby-sleeping:
  from: 55b3b3
  labels: artikel | bebek | uyumak
  keywords: uykuda, sessiz ol, şekerleme, çocuk, uyandırma
  en: Şu an için «is» ile «-ing» gerekir. "The baby sleeps", "bebek uyur" gibi alışkanlık anlatırdı.
  tr: Buradaki Avrupa dilleri artikel ister; Türkçede yalın özne zaten belli bebektir. «Bebek» oyuncağın da adıdır.
  es: '"Dormir" fiilindeki o, «durmiendo» biçiminde u olur. Kız bebek "la bebé"dir.'
  de: «Baby», kız da erkek de olsa cinsiyetsizdir. "Schlafen" fiilinin a'sı «schläft» biçiminde ä olur.
  fr: «Bébé» kız için bile erildir. Tek kelimelik «dort» hem "uyur" hem "uyuyor" demektir.
  it: Süren eylem "è" ile değil, «sta» (durur) ile kurulur. «Bambino» on yaşına kadar kullanılır.
  pt: Konuşurken «está», "tá" diye kısalır. Brezilyalılar bebeğe "neném" de der.
  ja: «赤ちゃん», yeni doğanın ten renginden ötürü "kırmızı" ile sevgi eki «-ちゃん» birleşimidir.
family-big:
  from: 5e226f
  labels: bizim | aile | olmak | büyük
  keywords: geniş aile, büyük, akraba, çok kardeş, sülale
  en: «Big» üyelerin iriliğini değil, sayısını anlatır. İngiltere'de «family» çoğul fiil de alabilir.
  tr: Buradaki dillerin çoğunda aile "büyük" olur; Türkçede bir cadde gibi «kalabalık». "Bizim" de ayrı kelime değil, ektir.
  es: «Grande» burada büyüklüğü anlatır. İsimden önce "gran" diye kısalır ve daha çok "harika" demek olur.
  de: «Unsere», «Familie» için dişil eki alır; «groß» ise fiilden sonra geldiği için ek almaz.
  fr: «Grande» bütün kuzenleri kapsayabilir. "Famille nombreuse", üç ya da daha çok çocuklu ailedir.
  it: Türkçedeki gibi büyük aile "kalabalık"tır. "Madre" gibi kelimeler iyelikten önce artikeli atar; «famiglia» atmaz.
  pt: '"Biz" kim olursak olalım «nossa», «família» kelimesine uyarak dişildir. Tek başına ünlem olarak "vay!" demektir.'
  ja: «うち» (ev), "biz" yerine geçer. "Büyük", «大-» ön ekidir; cümle "biz büyük bir aileyiz" der.
who-is-oldest:
  from: c53b0f
  labels: kim | olmak | artikel | en | yaşlı
  keywords: ilk çocuk, yaş, kardeşler, abi, abla, yaşça büyük
  glosses: en/oldest = en-yaşlı | de/Älteste = en-yaşlı | ja/上 = üst
  en: «-est» eki "en" demektir. Aile içinde "eldest" dendiğini de duyabilirsiniz.
  tr: İngilizce, Almanca ve Portekizce "en yaşlı" der; Türkçe, İtalyanca gibi büyüklükten söz eder. «En» yeter; sondaki «-ü» "içlerinden" anlamını katar.
  es: «Mayor», "daha büyük" demektir; «el» onu "en büyük" yapar. Kız kardeşler arasında "la mayor" diye sorun.
  de: '"Alt" sıfatının a''sı ä olur; isim gibi kullanıldığı için büyük harf alır. Kız kardeşler için «der» yerine "die" deyin.'
  fr: 'Fransızcada ilk çocuğun ayrı bir adı vardır: «aîné». En küçüğün de vardır: "benjamin".'
  it: Kardeşler arasında «grande», "büyük" gibi yaşı anlatır. «Più», "daha" demektir; önündeki artikel onu "en" yapar.
  pt: '«Mais velho» (en yaşlı), küçük bir çocuk için bile söylenir. Brezilya''da en küçüğün özel bir adı vardır: "caçula".'
  ja: Kardeşler yukarıdan aşağıya sıralanır; en büyüğü "en üstteki"dir.
grandfather-died:
  from: 1bf639
  labels: benim | dede | vefat etmek
  keywords: öldü, ölüm, büyükbaba, cenaze, kaybettik, rahmetli
  en: '«Passed away», "öldü" demenin yumuşak yoludur. Dikkat edin: "passed out", "bayıldı" demektir.'
  tr: İngilizce gibi Türkçe de burada "öldü" demekten kaçınır; bunun için Arapça «vefat» ismini bir yardımcı fiille kullanır.
  es: «Falleció», "vefat etti" gibi yalnızca insanlar içindir; bitki için de söylenen "murió" kelimesinden daha saygılıdır.
  de: «Verstorben», "gestorben" (ölmüş) kelimesinin daha ağırbaşlısıdır. Durum değişikliği olduğu için geçmişi «ist» ile kurar.
  fr: «Est décédé», "olmak" ile kurulan bir geçmiş zamandır. "Est mort" (öldü) sözünden daha incedir.
  it: Yumuşak «è mancato», "mi manchi" (seni özledim) sözündeki "eksik olmak" fiilini kullanır.
  pt: «Faleceu», "morreu" (öldü) kelimesinden daha yumuşaktır. "Başınız sağ olsun" yerine "meus sentimentos" denir.
  ja: Fiil, "yok olmak" ile aynı okunur ve sert "shinu" (ölmek) fiilinden kaçınır. «祖父», kendi dedenizden söz ederken kullanılır.
they-divorced:
  from: 303d93
  labels: onlar | boşanmak | artikel | geçen | yıl
  keywords: ayrıldılar, boşanma, evlilik, eski eş, geçen sene
  glosses: got = oldu | pt:divorced = boşadılar | es:past = geçen | pt:past = geçen
  en: «Last year», "geçen yıl" gibi ne artikel ne edat alır. "In the last year" son on iki ay demek olurdu.
  tr: Fiil "boş" kökünden türer ve birkaç dilin istediği zamire gerek duymaz. İsimlerin çoğul eki «-lar», burada "onlar" demektir.
  es: Çift «se» ile "kendini boşar". "Geçen yıl" artikel alır ve sıfat sona gelir.
  de: Boşayan mahkemedir; bu yüzden çift "ayrılmıştır", edilgendir. "Sich scheiden lassen" (kendini ayırttırmak) da yaygındır.
  fr: '"Se marier" (evlenmek) dönüşlüdür ama "divorcer" (boşanmak) değildir. «Dernier», isimden sonra "son" değil "geçen" demektir.'
  it: «Hanno» ile «anno» tamamen aynı okunur. Yardımcı fiili "yıl"dan yalnızca okunmayan h ayırır.
  pt: «Eles», bir kadınla bir erkeği birlikte kapsar. Brezilyalılar çoğu kez kısaca "se separaram" (ayrıldılar) der.
  ja: Çift için "onlar" değil, «二人» (ikisi) denir. «離婚», "ayrılmak" ve "evlilik" ile yazılır.
pick-up-kids:
  from: 7d4d19
  labels: ben | gidip almak | artikel | çocuklar
  keywords: okuldan almak, kreş, okul, karşılamak, getirmek
  glosses: off = ön-ek | up = yukarı | ja/迎え = karşılama
  en: 'Kimse yukarı kaldırılmaz. «Up», «the kids» ardına da geçebilir; zamirle geçmek zorundadır: "pick them up".'
  tr: Gönüllü olduğunuzu ses tonu değil, fiilin önündeki «ben» gösterir. «Alırım» geniş zamandadır ama bir tekliftir.
  es: Teklifi şimdiki zaman yapar; «yo» ile gönüllü olursunuz. Nesne belli kişiler olduğu için önüne «a» gelir.
  de: '"Abholen" (gidip almak) fiili ikiye ayrılır; «ab» cümlenin sonuna kadar bekler.'
  fr: Tek başına «chercher» aramaktır. "Gitmek" fiilinden sonra gidip almak olur; kaybolan kimse yoktur.
  it: Türkçedeki gibi "almaya gidilir". «Io» fiilden sonra gelince "bana bırak" anlamı doğar.
  pt: Hepsi erkek olsa bile «crianças» hep dişildir. «Busco» burada "ararım" değil, "alırım" demektir.
  ja: Onları karşılamaya gidersiniz. Önemli olan kimin gideceği olduğu için «私が» burada atılamaz.
have-boyfriend:
  from: 507fe6
  labels: sen | sahip olmak | bir | erkek arkadaş
  keywords: sevgili, flört, ilişki, bekâr, kız arkadaş, çıktığın biri
  glosses: you-have = sahipsin | it/Hai = sahipsin
  en: «Boyfriend» sevgilidir ve her yaşta olabilir. Sevgili olmayan arkadaşa "friend" denir.
  tr: 'Kalıp İngilizcedeki gibidir: erkek ve arkadaş. Ama "sahip misin" yerine, iyelik ekiyle "var mı" diye sorulur.'
  es: Durumu sorarken genellikle artikel kullanılmaz. «Novio» düğündeki damat da demektir.
  de: «Freund» hem arkadaş hem sevgilidir. Bu soruda herkes ikincisini anlar.
  fr: «Copain» ahbaptır; ama birine "sahip olmak" sevgili demektir. Arkadaş arasında soru için sesi yükseltmek yeter.
  it: «Ragazzo» aslında "oğlan" demektir; birinin olunca sevgili olur. Nişan olsun olmasın "fidanzato" da denir.
  pt: «Namorado» içinde "amor" (aşk) vardır. Fiili de olduğu için kısaca "você namora?" diye sorabilirsiniz.
  ja: İki kelime ve yükselen ses yeter. «彼氏», tek başına da sevgili anlamına gelebilen «彼» (o) kelimesinden türer.
visit-aunt:
  from: 06894f
  labels: biz | ziyaret etmek | benim | teyze
  keywords: hala, yenge, akraba, misafirlik, görmeye gitmek
  glosses: do = etmek | one = insan | pays = verir | fr/visite = ziyaret
  en: Bu, şu an oluyor da olabilir, plan da. Tek bir «aunt» teyzeyi, halayı ve yengeyi karşılar.
  tr: 'İngilizcede tek kelime varken Türkçe teyze, hala ve yengeyi ayırır: «teyzemi». Ziyaret de bir yardımcı fiille "edilir".'
  es: İlk «a» gelecek zaman kalıbına aittir. İkincisi nesnenin kişi olduğunu gösterir; müze olsa konmazdı.
  de: «Be-» ön eki, "suchen" (aramak) fiilini "ziyaret etmek" yapar. Yer gezmek için "besichtigen" vardır.
  fr: Kişiye «rend visite à» ile ziyaret "verilir". "Visiter" fiili yerler içindir.
  it: Birini ziyaret etmek, onu "bulmaya gitmek"tir. Bir kişiyi "visitare" etmek ise doktorun muayenesidir.
  pt: «Vamos» ile mastar arasına bir şey girmez. Brezilyalı çocuklar öğretmenlerine ve arkadaş annelerine de «tia» (teyze) der.
  ja: İlk «に» kimi göreceğinizi, ikincisi niçin gittiğinizi gösterir. "-san" almayan «おば» kendi teyzenizdir.
sons-twins:
  from: 64af24
  labels: bizim | oğullar | olmak | ikiz
  keywords: çocuklar, tek yumurta, erkek kardeşler, ikizler, oğlanlar
  en: «Twins», "ikiz" gibi "two" (iki) ile akrabadır. Tek yumurta olup olmadıklarını söylemez.
  tr: «İkiz», "iki" sayısından türer. İngilizce "twins" kelimesinin tersine burada çoğul eki almaz; fiil de gerekmez.
  es: «Gemelos» genellikle birbirine benzer; çift yumurta ikizleri "mellizos"tur. «Son» burada "-dırlar" demektir.
  de: «Zwillinge», "zwei" (iki) ile akrabadır; üçüzler "Drillinge" olur. "Sohn" kelimesinin o'su çoğulda ö olur.
  fr: «Fils» tekilde de çoğulda da aynıdır; l okunmaz. İkiz kızlara, dürbünle aynı kelimeyle "jumelles" denir.
  it: Tek oğul "nostro figlio"dur; çoğulda «i» artikeli geri gelir. «Gemelli», İkizler burcunun da adıdır.
  pt: Eril «filhos» ve «gêmeos», bir kızla bir erkeğe de uyardı. İki kız "gêmeas" olur.
  ja: İsimler genellikle çoğul eki almaz; ama «-たち» bir insan topluluğunu gösterir. «双子», "çift" ve "çocuk" ile yazılır.
listen-to-mom:
  from: 9e4618
  labels: dinlemek | -e | senin | anne
  keywords: söz dinlemek, itaat, uslu dur, annenin sözü, terbiye
  glosses: on = üzerine | en/Listen = dinle | de/Hör = dinle | fr/Écoute = dinle | it/Ascolta = dinle | pt/Escuta = dinle | ja/聞いて = dinle
  en: «Listen to» burada "sözünü dinle" demektir. İngilizler «mom» yerine "mum" der.
  tr: İngilizce ve Almanca edat ister; Türkçede anne düz nesnedir. "Senin" de tek bir «-n-» harfidir.
  es: «Hazle caso», söz dinlemek anlamındadır. «-le», «tu mamá» sözünü önceden gösterir; anne iki kez geçer.
  de: «Hör auf», ardından bir kişi gelirse "sözünü dinle" demektir. Tek başına ise "kes şunu" olur.
  fr: «Écoute», Türkçedeki "dinle" gibi nesnesini edatsız alır. Emirde "tu écoutes" biçiminin s'si düşer.
  it: Aile içinde o, «la mamma» olur; kimin annesi olduğunu söylemek gerekmez.
  pt: Konuşmada "tu" emri «escuta» ile "você" iyeliği «sua» karışır. Kitaptaki biçim "escute"dir.
  ja: Türkçedeki gibi annenin "sözü" dinlenir. «言うことを聞いて», çocuğa "söz dinle" demenin kalıbıdır.
get-along:
  from: 559c31
  labels: biz | anlaşmak | iyi
  keywords: geçinmek, aramız iyi, ilişki, uyum, yakın
  glosses: one = insan | get = gitmek
  en: Ne «get» ne «along» tek başına bu anlamı sezdirir. İngilizler "get on" der.
  tr: Almanca da "birbirini anlamak" der ama ayrı bir zamirle. Türkçede «anla-» köküne «-ş-» eklemek yeter.
  es: Kelimesi kelimesine "birbirimizi iyi taşıyoruz" denir. Anlaşamıyorsanız «bien» yerine "mal" deyin.
  de: '"Anlaşmak" gibi, birbirinizi iyi anlarsınız; konu dil değil, geçimdir.'
  fr: Kelimesi kelimesine "birbirimizi iyi duyuyoruz" denir. Fiil eskiden "anlamak" demekti; bu anlam "antant" kelimesinde yaşar.
  it: '"Uyum içinde gidersiniz"; ayrıca "iyi" demek gerekmez. Fiil "siamo" olursa bir konuda hemfikir olduğunuz anlaşılır.'
  pt: «A gente» (insanlar), tekil fiil alan gündelik "biz"dir. Anlaşmak, "kendini iyi vermek"tir.
  ja: «仲», insanların arasıdır. Cümle tam olarak "aramız iyi" demektir. Yakın arkadaşlara "nakayoshi" denir.
uncles-car:
  from: e84596
  labels: o | olmak | artikel | benim | amca | araba
  keywords: dayı, kimin, ait, sahibi, araç, otomobil
  en: İlk «-'s», "is" kısaltmasıdır. İkincisi "-ın" eki gibi sahibi gösterir ve "the" için yer bırakmaz.
  tr: 'Türkçe sahibi de sahip olunanı da işaretler: «-ın» ve «-sı». İngilizcenin tersine "amca" ile dayıyı da ayırır.'
  es: Türkçenin tersine önce eşya gelir; sahibi «de» ardından söylenir. İspanya'da «carro» at arabasıdır; otomobile "coche" denir.
  de: Konuşurken "meines Onkels" yerine «von» yeğlenir. İlk «das» "o" demektir; ikincisi artikeldir.
  fr: Fransızcada sahibi gösteren ek yoktur; burada «de» kullanılır. Fransızca "car" ise şehirler arası otobüstür.
  it: «Auto», o ile bitse de "automobile" kelimesinin kısası olduğu için dişildir. Bu yüzden «quella» alır.
  pt: «Aquele» ikinizden de uzaktır; "esse" dinleyene yakındır. «Do», "de" ile artikelin kaynaşmasıdır.
  ja: «の», "-ın" eki gibi başta duran sahibi izler. «あれ», ikinizden de uzak olan şeyi gösterir.
became-grandmother:
  from: 57c91d
  labels: ben | olmak (hâle gelmek) | büyükanne
  keywords: anneanne, nine, torun, torunum oldu, doğum
  glosses: 'into = -e | de/geworden = olmuş | fr/devenue = olmuş | it/diventata = olmuş | es/convertí = dönüştürdüm : dönüştürmek + ben'
  en: 'İngilizce, bu rolden önce «a» ister. Her yeni kuşak bir "great" ekler: "great-grandmother".'
  tr: Buradaki öteki dillerde tek bir "büyükanne" vardır. «Babaanne» ise bebeğin oğlunuzun çocuğu olduğunu da söyler.
  es: İspanyolcada "olmak" için tek bir fiil yoktur; burada bir şeye "dönüşürsünüz". Erkekler "abuelo" der.
  de: «Oma», tanımadıklarınıza karşı da olağandır; erkekler "Opa" olur. «Bin» ile «geworden» yeni rolü arasına alır.
  fr: «Devenue» dişil e'sini alır; ama «grand-mère» içindeki «grand» almaz. Erkekler "devenu grand-père" der.
  it: «Sono» ile ortaç konuşana uyar. Erkekler "sono diventato nonno" der.
  pt: «Virei» (döndüm), Brezilya'da gündelik "oldum"dur. Erkekler "avô" der.
  ja: «に», neye dönüştüğünüzü gösterir. Birçok kişi "mago ga umaremashita" (torunum doğdu) derdi.
cousin-abroad:
  from: 4abb0c
  labels: benim | kuzen | okumak (öğrenim) | yurt dışında
  keywords: yurtdışı, üniversite, öğrenci, değişim programı, gurbet
  en: «Cousin», "kuzen" gibi, kadın için de erkek için de kullanılır. «Abroad» hem "yurt dışında" hem "yurt dışına"dır; edat istemez.
  tr: İngilizce ve Almanca burada öğrenim için ayrı bir fiil kullanır; Türkçede «okuyor» yeter. «Yurt dışında», Almancadaki karşılığına çok benzer.
  es: Yurt dışı "yabancıda"dır; «extranjero» yabancı kişi de demektir. Kız kuzen "prima"dır.
  de: «Studiert», üniversitede olduğunu söyler. «Cousin» Fransızca gibi okunur; kadın için "Cousine" denir.
  fr: «Étranger» hem yabancı kişi hem de ülkenin dışıdır. Kız kuzen "cousine" olur.
  it: «All'estero» hem "yurt dışında" hem "yurt dışına" demektir. Kız kuzen "cugina"dır.
  pt: Brezilyalılar için dünyanın geri kalanı «exterior», yani dışarısıdır. Portekiz'de "no estrangeiro" denir.
  ja: «留学» tek kelimeyle yurt dışında okumaktır; ayrıca "yurt dışında" demek gerekmez.
never-argue:
  from: 51bb7c
  labels: onlar | hiç (asla) | kavga etmek
  keywords: tartışmak, atışmak, çift, geçimli, küsmek
  glosses: do = etmek
  en: «Never» fiilden önce gelir ve olumsuzluk için tek başına yeter; "don't" kullanılmaz.
  tr: Birkaç dilde tek olumsuz kelime yeter; «hiç» ise burada olumsuz fiil ister. «-mez-», alışkanlıkların olumsuzudur.
  es: «Discuten», "tartışmak" gibi çoğu kez kavgayı anlatır. «Nunca» başta olunca "no" gerekmez.
  de: Düz cümlede çekimli fiil ikinci sırada durur; «nie» onu izler. Birçok kişi "sich" (birbiriyle) de ekler.
  fr: «Jamais», «ne» ile eşleşerek "pas" kelimesinin yerini alır. «Disputent» kelimesindeki «-ent» okunmaz.
  it: «Non» ile «mai», "hiç ... -mez" gibi birlikte tek olumsuzluk kurar. «Litigano» sıradan kavgadır.
  pt: «Brigam», atışmadan yumruklaşmaya her şeyi kapsar. İki kadın için "elas" deyin.
  ja: «全然», "hiç" gibi olumsuz «-ない» ile kullanılır. «あの二人» (o ikisi), zamirden daha doğaldır.
marry-me:
  from: 51a1b0
  labels: istemek | sen | evlenmek | ile | ben
  keywords: evlenme teklifi, nişan, düğün, yüzük, aşk
  glosses: will = istemek
  en: «Will» burada eski "istemek" anlamını korur. Türkçenin tersine "ile" kullanılmaz; evlenilen kişi düz nesnedir.
  tr: Buradaki Avrupa dilleri "ister misin" diye sorar. Türkçede «-ir» ile «misin» teklifi kurar; ayrı bir fiil gerekmez.
  es: Türkçedeki gibi biri "ile" evlenilir. "Con" ile "mí" kaynaşıp «conmigo» olur.
  de: '«Willst» geleceği değil, isteği sorar. Nikâhtaki yanıt "ja, ich will"dir: evet, istiyorum.'
  fr: «Épouser», gündelik "se marier avec" sözünün tersine düz nesne alır. Devrik «veux-tu» bu ciddi ana yakışır.
  it: «Mi», «sposare» fiiline aittir ama iki fiilin de önüne geçebilir. "Vuoi sposarmi?" de aynı ölçüde doğrudur.
  pt: «Comigo», "benimle" gibi tek kelimedir. Resmî dil bilgisi «casar» fiiline "se" ekler; ama teklif ederken pek eklenmez.
  ja: «くれる», eylemi konuşana yapılacak bir iyilik olarak ister; böylece "sen" de "benimle" de anlaşılır.
brother-who-lives-here:
  from: 0c6c3c
  labels: ben | sahip olmak | kardeş (erkek) | -en (ki o) | yaşamak | burada
  keywords: ağabey, kardeş, akraba, aile, ziyaret, oturan
  glosses: I-have = sahibim | it/Ho = sahibim | ja/兄 = ağabey | ja/ここ = bura
  en: Niteleyen yan cümle «brother» kelimesini izler. «Who» onu açar ve «lives» fiilinin öznesidir; bu yüzden atılamaz.
  tr: Buradaki Avrupa dillerindeki ilgi zamirinin işini «-yan» eki görür. Yan cümle, o dillerdekinin tersine isimden önce gelir.
  es: «Que», niteleyen yan cümleyi insanlar için de eşyalar için de açar. Burada yerine "quien" gelemez.
  de: «Der» burada "ki o" demektir ve eril «Bruder» kelimesine uyar. Yan cümle virgül ister ve «wohnt» fiilini sona yollar.
  fr: «Qui», insan ya da eşya için niteleyen yan cümlenin öznesidir. "Que" kelimesinin tersine «habite» önünde ünlüsünü korur.
  it: '«Che» niteleyen yan cümleyi açar; cinsiyete ve sayıya göre değişmez. Sorudaki "kim" başka bir kelimedir: "chi".'
  pt: «Que» ismi izler ve "-an" ekinin işini görür. Sorudaki "kim", yani "quem" buraya uymaz.
  ja: Türkçedeki gibi bütün yan cümle, «ここに住んでいる», bir sıfatmışçasına «兄» (ağabey) önünde durur. "-an" gibi bir ek yoktur.
moved-when-little:
  from: 4146a4
  labels: biz | taşınmak | -ken | ben | idi | küçük
  keywords: çocukluk, çocukken, ev değiştirmek, göç, büyümek
  glosses: en:moved = taşındı | ja:moved = taşındı | one = insan | are = -iz
  en: «When» cümleciği sonda da başta da olabilir; kendi sırası değişmez. Tek başına «moved», taşınmak demektir.
  tr: Buradaki Avrupa dillerindeki bağlaçla fiilin işini birlikte «-ken» görür. «Ben», küçük olanın yalnızca siz olduğunu gösterir.
  es: «Cuando» bağlaç olunca vurgu işareti almaz. «Era», "o idi" de olabileceği için «yo» söylenir. Erkekler "niño" der.
  de: Geçmişteki tek bir dönem ya da olay için "wenn" değil, «als» kullanılır. «War» fiilini yan cümlenin sonuna yollar.
  fr: «Quand», tek bir olayı («a déménagé») başka bir geçmiş zamandaki sürekli duruma («étais») bağlar. Erkekler "petit" der.
  it: «Quando» ardından "biz"den "ben"e geçişi yalnızca «ero» biçimi gösterir. Erkekler "piccolo" der.
  pt: «Mudamos» şimdiki zaman da geçmiş de olabilir; bunu «quando» ve «era» ile kurulan cümlecik belirler. Erkekler "pequeno" der.
  ja: Zaman cümleciği başa gelir ve "olduğum zaman" sözündeki gibi «時» ismiyle biter. Geçmişi yalnızca son fiil gösterir.
mom-says-coming:
  from: b986b7
  labels: annem | söylemek | ki | o (kadın) | gelmek
  keywords: anne, yolda, haber, dedi, geliyormuş
  glosses: her = onun
  en: '«That» söyleneni açar; konuşurken çoğu kez atılır: "Mom says she''s coming".'
  tr: Buradaki Avrupa dillerindeki bütün yan cümle, Türkçede «söylüyor» önünde tek kelime olur. «-eceğ-» hem bağlacın hem gelecek zamanın işini görür.
  es: «Que» (ki) atılamaz. Hâlâ «mamá» anlatıldığı için «viene» zamir istemez.
  de: «Dass» önüne virgül alır ve fiilini sona yollar. Tek s ile "das" artikel ya da "şu" demektir.
  fr: Bağlaç "que" atılamaz; «elle» kelimesinin ünlüsü önünde «qu'» olur.
  it: «Che» söyleneni açar ve burada atılamaz. "Lei" eklemek, gelenin o olduğunu vurgulardı.
  pt: «Diz» ardından «que» gereklidir. Brezilyalılar zamirleri genellikle söyler; ama iki fiilin öznesi aynıysa "ela" düşebilir.
  ja: Söylenen başa gelir; samimi bir "diye" olan «って» onu kapatır. "Demek" fiili, Türkçedeki gibi sondadır.
