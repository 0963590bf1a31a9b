raining:
  from: ee3841
  labels: dolgu özne | yağmur yağmak
  keywords: yağmurlu, sağanak, çiseliyor, ıslak, şemsiye, yağış
  glosses: en/It's = -dir | de/Es = dolgu-özne | fr/Il = dolgu-özne | ja/雨 = yağmur
  en: «It» hiçbir şeyi göstermez. İngilizce, hava olaylarını anlatırken de özne ister.
  tr: Buradaki Avrupa dillerinde "yağmur" fiilin içindedir; Türkçede, Japoncadaki gibi yağmur öznedir. İsim de fiil de «yağ-» kökündendir.
  es: Fiil burada özne almaz; "yağmur" fiilin içindedir. Tek başına "llueve" de olur.
  de: Almanca göstermelik «es» öznesini ister. Tek şimdiki zaman hem "yağar" hem "yağıyor" demektir.
  fr: Buradaki «il» kimseyi göstermez. Düz şimdiki zaman, şu an olanı da anlatır.
  it: Tek fiil bütün bir cümledir. "Sta piovendo", tam şu anı vurgular.
  pt: Özne yoktur. Portekiz'de "está a chover" denir.
  ja: Türkçedeki gibi yağmur, yağan bir isimdir. «-ています», "-yor" gibi şu an sürdüğünü gösterir.
weather-tomorrow:
  from: f0743b
  labels: nasıl | olmak | artikel | hava | yarın
  keywords: hava durumu, tahmin, sıcaklık, meteoroloji, yağmur var mı
  glosses: fr/il = dolgu-özne
  en: Zamanı «tomorrow» belirlediği için tahminde şimdiki zamandaki «'s» yeter.
  tr: 'İngilizce ve Almanca soluduğumuz havayla hava durumunu ayırır; «hava» ikisine de yeter. "Olmak" fiili gelecekte görünür: «olacak».'
  es: Latin Amerika'nın çoğunda «clima» hem iklim hem günün havasıdır. İspanya'da "¿qué tiempo hará mañana?" diye sorulur.
  de: Almanca havanın nasıl "olduğunu, ne hâle geldiğini" sorar. «Wird», ikinci bir fiil olmadan geleceği gösterir.
  fr: Fransızca ne hava "yapacağını" sorar. «Fera» ile «il» arasındaki t yalnızca ses içindir.
  it: «Tempo» hem hava hem zaman demektir. «Farà» (yapacak) ile burada hava anlaşılır.
  pt: Konuşurken bu gelecek zaman «vai» (gidiyor) ile kurulur. Tek kelimelik "estará" daha çok yazıda kalır.
  ja: «の», ilk iki ismi "yarının havası" diye bağlar. Ayrı bir gelecek zaman çekimi olmadığı için «です» değişmez.
am-cold:
  from: b897ab
  labels: ben | olmak | çok | üşümüş
  keywords: donuyorum, soğuk, titriyorum, üşüdüm, buz gibi
  glosses: have = sahip | I-have = sahibim | en/cold = soğuk | es/frío = soğuk | de/kalt = soğuk | fr/froid = soğuk | it/freddo = soğuk | pt/frio = soğuk | ja/寒い = soğuk
  en: Burada "üşümek" gibi ayrı bir fiil kullanılmaz; aynı «cold» insanı, havayı ve içeceği niteler. "I have a cold" ise nezle olmaktır.
  tr: 'Buradaki öteki diller "soğuk" kelimesine başvurur; Türkçede bunun kendi fiili vardır: «üşü-». "Soğuğum" demek mesafeli olmayı anlatırdı.'
  es: '«Frío» burada isimdir: soğuğa sahip olursunuz. Bu yüzden "muy" değil, «mucho» alır.'
  de: '"Bana soğuk" denir. "Ich bin kalt", soğuk biri olduğunuzu ya da teninizin soğuk olduğunu söylerdi.'
  fr: Soğuğa sahip olursunuz; ama o, bir sıfat gibi «très» ile pekişir. "Je suis froid" kişiliği anlatır.
  it: 'İnsan soğuğa «ho» ile sahip olur. Hava ise soğuk "yapar": "fa freddo".'
  pt: Kelimesi kelimesine "çok soğuk ileyim" denir. «Com» kelimesini atarsanız teninizin soğuk olduğunu söylersiniz.
  ja: «寒い» hem "üşüyorum" hem "hava soğuk" demektir. Dokununca soğuk olan şey "tsumetai"dir.
hot-today:
  from: a7c4f2
  labels: dolgu özne | olmak | sıcak | bugün
  keywords: kavurucu, bunaltıcı, sıcaklık, sıcak dalgası, yanıyoruz
  glosses: en/It's = -dir | de/es = dolgu-özne | fr/Il = dolgu-özne
  en: Gösterecek başka şey yoksa «it» hava diye anlaşılır. "Warm" hoş bir sıcaktır; «hot» fazla gelebilir.
  tr: 'Buradaki Avrupa dillerinde özne ya göstermeliktir ya da yoktur. Türkçe gerçek bir özne söyler: «hava». «Sıcak» hem hoş hem bunaltıcı sıcağı anlatabilir.'
  es: Hava "sıcak yapar"; bu yüzden «calor» isimdir. "Caliente" sıfatı çorba gibi şeyler içindir.
  de: «Heute» başta olunca «es» fiilin arkasına geçer. «Heiß» kelimesindeki ß, s okunur.
  fr: Sıcaklık «il fait» (o yapar) ile söylenir. "C'est chaud", dokunduğunuz ya da tattığınız şey içindir.
  it: «Caldo», İngilizce "cold" (soğuk) kelimesine benzer ama tam tersidir. Fiil, öznesiz «fa» (yapar) olur.
  pt: «Quente», "sıcak" gibi gün için de kahve için de kullanılır. İsimle kurulan "está calor" da aynı ölçüde yaygındır.
  ja: «ね» onay bekler; yazın bu söz selam yerine geçer. Sıcak eşyalar da "atsui"dir ama başka bir karakterle yazılır.
take-umbrella:
  from: efed70
  labels: almak | bir | şemsiye | ile | sen
  keywords: yağmur, götürmek, ıslanmak, yağmurluk, unutma
  glosses: en/Take = al | de/Nimm = al | fr/Prends = al | pt/Leva = al
  en: Şemsiyeyi alan da siz olduğunuz hâlde İngilizce "kendinle" değil, «with you» (seninle) der.
  tr: İngilizce ve Fransızca "seninle" der; Türkçede şemsiye «yanına» alınır. Fransızca ve Portekizcede adını yağmurdan alan «şemsiye», Arapça "şems" (güneş) kelimesinden gelir.
  es: «-te», "yanına" anlamını katar. «Paraguas» (suları durdurur), tekilde de s ile biter.
  de: «Mit», "mitnehmen" (yanına almak) fiilinin ayrılan ön ekidir ve ardından zamir istemez.
  fr: Edattan sonra "tu", «toi» olur. «Parapluie», "pluie"den, yani yağmurdan korur.
  it: Bitişik zamir «-ti», "yanına" yerine geçer. «Ombrello», "ombra" (gölge) kelimesinden gelir.
  pt: «Leva» zaten götürmek demektir; "yanına" söylenmeyebilir. Şemsiye bir "yağmur siperi"dir.
  ja: 'Götürmek, "alıp gitmek"tir. Getirmek ise "alıp gelmek" olur: "motte kite".'
will-snow:
  from: b5c6ad
  labels: dolgu özne | kar yağmak | bu | gece
  keywords: hava durumu, kar yağışı, tipi, kış, akşam
  glosses: en/It = dolgu-özne | de/es = dolgu-özne | fr/Il = dolgu-özne | ja/雪 = kar
  en: '«Snow» burada fiildir; «will» onu tahmine çevirir. "Bu gece" tek kelimedir: «tonight».'
  tr: Buradaki Avrupa dillerinde kar yağmanın kendi fiili vardır. Türkçede kar, yağmur ve dolu «yağ-» fiilini paylaşır; geleceği «-acak» gösterir.
  es: «Va a», gündelik gelecek zamandır. Hava durumu sunucusu tek kelimeyle "nevará" diyebilir.
  de: '"Bu gece" yerine "bugün gece" denir. «Heute Nacht» dün gece de olabilir; hangisi olduğunu fiil belirler.'
  fr: «Cette nuit», insanların uyuduğu saatlerdir. "Bu akşam" için "ce soir" deyin.
  it: Gelecek zaman «-erà» ekindedir. Önündeki h, "nevicare" fiilindeki c'nin k okunmasını sağlar.
  pt: '"Bu gece" yerine "bugün geceleyin" denir. Gelecek zamanı, ardından edat almayan «vai» kurar.'
  ja: «降ります» hem şimdiki hem gelecek zaman içindir. Sunucu temkinle "furu deshō" (yağması bekleniyor) derdi.
sun-shining:
  from: 4fcef7
  labels: artikel | güneş | parlamak
  keywords: güneşli, güneş açtı, açık hava, aydınlık, güzel gün
  en: «Is shining», "parlıyor" gibi şu anı anlatır. "The sun shines", "güneş parlar" gibi genel bir gerçek olurdu.
  tr: Artikel de yardımcı fiil de gerekmez; süren eylemi «-yor» verir. "Parla-" gövdesinin son ünlüsü bu ekten önce daralır.
  es: Bir sahneyi betimlerken fiil başa gelebilir. Kısaca "hava güneşli" demek için "hace sol" kullanılır.
  de: Almancada güneş dişil, ay erildir. «Scheint», "görünüyor, sanki" anlamına da gelir.
  fr: «Brille» kelimesindeki ll de «soleil» kelimesinin sonu da y okunur. Güneşli gün için "il fait beau" da denir.
  it: Haber olayın bütünüyse özne fiilden sonra gelir. "C'è il sole" (güneş var) daha yalındır.
  pt: «Está» ile «-ndo», "-yor" ekinin işini görür. Brezilya'da «sol» kelimesindeki l, u gibi okunur.
  ja: «日» hem güneş hem gündür; tıpkı "gün doğdu" sözündeki gibi. Samimi dilde "tette iru", «照ってる» diye kısalır.
windy-outside:
  from: 681bdf
  labels: dolgu özne | olmak | rüzgârlı | dışarıda
  keywords: esiyor, rüzgar, fırtına, lodos, poyraz, esinti
  glosses: has = sahip | en/It's = -dir | de/es = dolgu-özne | fr/Il = dolgu-özne
  en: '«-y» eki, "-lı" gibi hava isimlerini sıfat yapar: "rainy" (yağmurlu), "sunny" (güneşli).'
  tr: Buradaki Avrupa dillerinde "dışarıda" zarftır; Türkçede dışarısı özne olur. «-lı» eki de ismi yükleme çevirir.
  es: İspanyolca «viento» ismini «hace» (yapar) ile kullanır. İspanya'da «afuera» yerine "fuera" yeğlenir.
  de: «-ig», "-lı" ekinin işini görür. «Draußen» "dışarıda", "nach draußen" ise "dışarıya" demektir.
  fr: Fransızca "rüzgâr var" der. «Il y a» üç kelimeyle "var" demektir.
  it: «Tira» genellikle "çeker" demektir; rüzgâr için "eser" olur. "C'è vento" (rüzgâr var) da diyebilirsiniz.
  pt: 'Rüzgârın da yağmur gibi kendi fiili vardır: "ventar". İçeriden bakınca dışarısı «lá fora» olur.'
  ja: '"Rüzgârlı" için gündelik bir sıfat yoktur. «外は» ile yeri belirtir, sonra rüzgârın güçlü olduğunu söylersiniz.'
thirty-degrees:
  from: 3a5a3f
  labels: dolgu özne | olmak | otuz | derece
  keywords: sıcaklık, santigrat, termometre, sıcak, 30
  glosses: making = yapmakta | en/It's = -dir | de/Es = dolgu-özne | fr/Il = dolgu-özne
  en: ABD'de "Celsius" diye ekleyin. Otuz Fahrenheit, donma noktasının biraz altıdır.
  tr: Buradaki Avrupa dillerinin çoğunda birim çoğul olur; «derece» tekil kalır. Özne de göstermelik değil, havanın kendisidir.
  es: Kaç derece olursa olsun «hace» tekil kalır. "Estamos a treinta grados" (otuz derecedeyiz) da denir.
  de: Fiil sayıya uyarak çoğuldur; ama ölçü birimi «Grad», Türkçedeki gibi tekil kalır.
  fr: Sıcaklık «il fait» ile söylenir. Sayıyla "il est" ise saati bildirir.
  it: 'İtalyanca dereceleri eşya gibi sayar: otuz derece var.'
  pt: 'Hava otuz derece "yapıyor". Portekiz''de çoğul fiil kullanılır: "estão trinta graus".'
  ja: «三十», "üç on" demektir. «気温» yalnızca hava içindir; vücut sıcaklığı "taion"dur.
storm-coming:
  from: 10873f
  labels: bir | fırtına | gelmek
  keywords: gök gürültüsü, şimşek, kasırga, kötü hava, uyarı, bora
  en: «Storm» rüzgârı, yağmuru, gök gürültüsünü ya da karı kapsar. «Is coming», yolda olduğunu söyler.
  tr: Buradaki Avrupa dilleri "bir" der; Türkçede buna gerek yoktur. «Fırtına» öncelikle şiddetli rüzgârdır.
  es: Sahneye yeni giren şey genellikle fiilini izler. «Tormenta» fırtına, "tormento" ise eziyettir.
  de: «Un-», havayı şiddetli havaya çevirir; o da "yukarı çekilir". Almanca "Sturm" daha çok rüzgârdır.
  fr: «Orage» gök gürültülü ve şimşeklidir. Şiddetli rüzgâr fırtınasına "tempête" denir.
  it: İtalyancada kötü hava "varır". «Temporale», gök gürültülü fırtınanın olağan adıdır.
  pt: «Vem aí» (oraya geliyor), bir şeyin yolda olduğunu haber verir.
  ja: «嵐» karakteri, "rüzgâr"ın üstüne yazılmış "dağ"dır. «が», fırtınayı yeni bir haber olarak sunar.
rain-stopped:
  from: d633bd
  labels: artikel | yağmur | dinmek
  keywords: durdu, kesildi, hava açtı, bitti, sağanak
  glosses: stopped = durmuş | es:stopped = bıraktı | it:stopped = bırakmış | pt:stopped = durdu | ja:stopped = dindi | raining = yağmak
  en: «Has stopped» olayı şimdiye bağlar; yani artık yağmıyordur.
  tr: Buradaki Avrupa dilleri genel "durmak" ya da "bırakmak" fiilini kullanır. «Dindi» ise, Japoncadaki gibi, yağmura ve rüzgâra yakışan özel bir fiildir.
  es: 'İspanyolca genellikle isim yerine fiil kullanır: yağmayı bıraktı. İspanya''da "ha dejado de llover" yeğlenir.'
  de: Ortaç eki «-ge-», «aufgehört» kelimesinin ortasına, «auf-» ön ekiyle gövdenin arasına düşer.
  fr: Yağmur "kendini" durdurmuştur. «Pluie» dişil olduğu için «arrêtée» okunmayan bir e daha alır.
  it: 'Yağmur burada fiildir: «piovere». Cümlenin öznesi yoktur; pencere başında kısaca «ha smesso» demek yeter.'
  pt: Türkçedeki gibi basit geçmiş «parou» yeter. "Tem parado", son zamanlarda tekrar tekrar durduğunu anlatırdı.
  ja: '«やんだ», "dindi" gibi yağmur, rüzgâr ve gürültü içindir. Araba ya da saat başka bir fiille durur: "tomatta".'
colder-than-yesterday:
  from: d0b2c5
  labels: dolgu özne | olmak | soğuk | daha | -den | dün
  keywords: serin, soğudu, sıcaklık, ayaz, karşılaştırma
  glosses: of = -den | en/It's = -dir | de/Es = dolgu-özne | fr/Il = dolgu-özne | en/colder = daha-soğuk | de/kälter = daha-soğuk
  en: Uzun sıfatlar genellikle "more" alır; kısa sıfatların çoğunda "daha" anlamını «-er» verir.
  tr: Buradaki Avrupa dillerindeki karşılaştırma kelimesinin işini «-den» görür. Ölçüt, o dillerdekinin tersine sıfattan önce gelir.
  es: 'Türkçedeki gibi "daha" ayrı bir kelimedir: «más». Başka yerde "ki" demek olan «que» burada "-den"dir.'
  de: '"Kalt" sıfatı «-er» alırken a''sı ä olur. Fark «als» ile, eşitlik "wie" ile söylenir.'
  fr: «Hier» kelimesindeki h okunmaz; bu yüzden "que", ünlüden önceymiş gibi «qu'» olur.
  it: Genellikle "-in" demek olan «di», bugünü «ieri» ile karşılaştırırken "-den" olur.
  pt: '"-den" için «que» de daha uzun "do que" da doğrudur. «Mais» (daha) ile "mas" (ama) kelimelerini karıştırmayın.'
  ja: Sıfat karşılaştırma eki almaz ve "daha" gerekmez. "Dünden soğuk" sözündeki gibi, «より» karşılaştırmaya yeter.
put-on-coat:
  from: 5f7603
  labels: giymek | senin | artikel | palto
  keywords: mont, ceket, kaban, sıkı giyin, üşüme
  glosses: put = koy | on = üstüne | pull = çek | yourself = kendine | ja/着て = giy
  en: '«On» sona da geçebilir: "put your coat on". Nesne "it" olursa geçmek zorundadır.'
  tr: 'İngilizce, İspanyolca ve Fransızcada giysi "konur"; Türkçede bunun kendi fiili vardır: «giy». "Senin" de tek bir «-n-» harfidir.'
  es: «Pon-», "poner" (koymak) fiilinin kısa, düzensiz emridir. «-te» (kendine) varken paltoya «el» yeter.
  de: Giysi üste "çekilir"; bunu ancak son kelime söyler. «An» yerine "aus" gelirse palto çıkar.
  fr: «Mets» aslında "koy" demektir. Giysiyle kullanılınca "üstüne" demek gerekmez.
  it: Paltoyu kendinize, «-ti», koyarsınız; bu yüzden sizin olduğunu söylemek gerekmez.
  pt: «Põe», düzensiz "pôr" (koymak) fiilindendir. «Casaco» hırkadan paltoya her şey olabilir.
  ja: «着て» omuzdan giyilen giysiler içindir. Ayakkabı ve pantolon için "haite", şapka için "kabutte" denir.
love-fall:
  from: 171423
  labels: ben | çok sevmek | artikel | sonbahar
  keywords: güz, mevsim, seviyorum, yapraklar, ekim
  glosses: 'fall = güz | tr/bayılıyorum = bayılıyorum : bayılmak + şimdiki-zaman + ben'
  en: «Fall», yaprakların düşmesinden gelen Amerikan adıdır. İngilizler "autumn" der.
  tr: Fransızca "tapmak", İspanyolca "büyülemek" fiilini seçer; Türkçede «bayıl-» kullanılır. «Sonbahara» içindeki "sonbahar" da adını bahardan alır.
  es: Özne mevsimdir ve sizi büyüler. «Encanta» zaten güçlüdür; "mucho" almaz.
  de: «Herbst», İngilizce "harvest" (hasat) ile akrabadır. Dört mevsim de erildir; nesne olunca «den» alır.
  fr: Eşyalar için "j'aime" çoğu kez yalnızca hoşlanmaktır; coşku «adore» ister. «Automne» kelimesindeki m okunmaz.
  it: «Adoro» tapınma değil, gündelik bir "bayılırım"dır. Mevsim burada artikelsiz olamaz.
  pt: «Adoro», daha hafif "gosto de" sözünün tersine nesnesini doğrudan alır. Brezilya'da bu mevsim marttan hazirana sürer.
  ja: «大好き», "büyük" ve "sevmek" ile yazılan bir sıfattır. Sevilen şey nesne ekini değil, «が» alır.
sky-cloudy:
  from: 1fec40
  labels: artikel | gökyüzü | olmak | bulutlu
  keywords: kapalı hava, gri, bulut, parçalı bulutlu, kasvetli
  en: «Cloudy» gökte yer yer mavilik olabilir. Hiç kalmadıysa gök "overcast", yani kapalıdır.
  tr: İngilizce "sky" tek köktür; «gökyüzü» ise birleşik bir kelimedir. «-lu» eki bulutu fiilsiz yükleme çevirir.
  es: Bulutlar gelip geçicidir; fiil bu yüzden «está» olur. «Cielo» cennet de demektir ve bir sevgi sözüdür.
  de: «Bewölkt», "Wolke" (bulut) kelimesinden türer. «Himmel» hem gökyüzü hem cennettir.
  fr: «Nuageux», "nuage" (bulut) ile "-lu" karşılığı «-eux» ekinden oluşur. Büsbütün gri gök "couvert", yani kapalıdır.
  it: «-oso», "-lu" gibi "dolu" demektir; burada "nuvole", yani bulutlarla. «Cielo» kelimesindeki i okunmaz.
  pt: Bulut "nuvem" olduğu hâlde «nublado» b ile yazılır. Gök kararınca Brezilyalılar bizim gibi "o tempo fechou" (hava kapandı) der.
  ja: Japonca "bulutlanmak" fiilini, sonucu gösteren biçimde kullanır. Buğulanan gözlük için de aynı fiil geçer.
got-soaked:
  from: 2645de
  labels: ben | olmak (hâle gelmek) | tamamen | sırılsıklam
  keywords: ıslandım, ıslak, yağmur, sağanak, sucuk gibi
  glosses: got = oldu | I-got = oldum | all = bütün | de:become = olmuş | into = -e
  en: «Got» burada "oldum" demektir. Alınan bir şey yoktur.
  tr: İngilizce ve Fransızca burada "tamamen" için ayrı bir kelime ekler. «Sırılsıklam» bu pekiştirmeyi zaten içinde taşır.
  es: «Quedé», ne hâlde kaldığınızı söyler. Kadınlar iki kelimeyi de değiştirip "toda empapada" der.
  de: Islak bir şaplağın sesi olan «klatsch-», «-nass» (ıslak) sıfatını pekiştirir. "Olmak" fiili geçmişi «bin» ile kurar.
  fr: 'Fransızca daha çok sonucu bildirir: sırılsıklamım. «Trempé», "banılmış" da demektir; kadınlar "trempée" yazar.'
  it: '"Oldum" anlamını dönüşlü zamir verir. Fiil, bisküvi banmak için kullanılanla aynıdır. Kadınlar "inzuppata tutta" der.'
  pt: «Ensopado», "sopa" (çorba) kelimesinden gelir ve bir yahninin de adıdır. Kadınlar "toda ensopada" der.
  ja: «びしょ-», "şıpır şıpır" gibi bir yansıma olan "bishobisho" kelimesinden gelir. «になった» durum değişikliğini gösterir.
if-rains:
  from: 8ed533
  labels: -se | dolgu özne | yağmur yağmak | ben | -me (olumsuzluk) | gitmek
  keywords: iptal, plan, evde kalmak, kötü hava, yağmurlu
  glosses: there = oraya | en/it = dolgu-özne | de/es = dolgu-özne | fr/il = dolgu-özne | ja/雨 = yağmur | es/voy = gidiyorum | ja/行かない = gitmez
  en: Bu tür bir koşulda «if» ardından fiil, gelecek için bile geniş zamanda kalır. «Won't», "will not" sözünün düzensiz kısasıdır.
  tr: Buradaki Avrupa dillerinde koşul ilk kelimede belli olur. Türkçede «-sa» ekiyle, ancak yan cümlenin sonunda anlaşılır.
  es: Plan için iki fiil de şimdiki zamanda kalabilir. Vurgu işareti olmayan «si» "eğer", "sí" ise "evet" demektir.
  de: İlk sırayı bütün «wenn» cümleciği doldurur; ardından «gehe» gelir ve iki fiil virgülde buluşur.
  fr: '"Si" ünlüsünü yalnızca «il» ve "ils" önünde yitirir. «Irai», "aller" fiilinin bambaşka bir gövdeyle kurulan gelecek zamanıdır.'
  it: İtalyanca nereye gitmediğinizi söylemeyi sever; bu yüzden «ci» (oraya) ekler. Şimdiki zaman geleceği de anlatır.
  pt: «Chover» mastar gibi görünür; aslında «se» ardından, olabilecek şeyler için kullanılan dilek kipinin gelecek zamanıdır.
  ja: 'Türkçedeki gibi koşul da olumsuzluk da fiil ekidir: «-たら» ve «-ない». Koşul başa gelir.'
roads-icy:
  from: fd98e9
  labels: artikel | yollar | olmak | buzlu
  keywords: kaygan, buzlanma, don, gizli buzlanma, araba kullanmak
  en: '"Ice" (buz), "-lu" karşılığı «-y» önünde e''sini atar. Görülemeyecek kadar ince tabakaya "black ice" denir.'
  tr: Buradaki Latin kökenli dillerde sıfat da çoğul olur; Türkçede «-lar» yalnızca isme gelir. «Buzlu» yol için de içecek için de aynıdır.
  es: «Carreteras» şehirler arası yollardır; sokaklar "calles" olur. «Heladas», "helado" (dondurma) ile aynı kelimedir.
  de: «Glatt» düz ya da kaygan demektir; kışın yol için söylenince buz anlaşılır. Buzun kendisi "Glatteis"tır.
  fr: 'Yoldaki buzun ayrı bir adı vardır: "verglas". «Verglacées» bundan türer; öteki buzlar "glace" olur.'
  it: Dişil çoğul «-e», artikelde, isimde ve sıfatta görünür. «Ghiacciate» g sesiyle başlar.
  pt: «Congeladas», donmuş demektir. Brezilya'da daha kısa olan "geladas" genellikle "buz gibi soğuk" demektir.
  ja: «凍っています», "donuyor" değil, "donmuş durumda" demektir. «道» tek yol da olabilir, birçok yol da.
hear-thunder:
  from: c90308
  labels: sen | duymak | artikel | gök gürültüsü
  keywords: fırtına, şimşek, yıldırım, gök gürledi, ses
  glosses: pt:heard = duydu
  en: Geçmişi «did» taşır; «hear» yalın kalır. «Thunder» genellikle sayılamaz; tek bir gürleme "a clap of thunder" olur.
  tr: Buradaki öteki dillerdeki tek kelime, Türkçede bir tamlamadır. Bu geçmiş zamanda "sen" fiilde kalır; «mu» eksiz gelir.
  es: «Trueno» tek bir gürlemedir; fırtınada "truenos" duyulur. İspanya'nın çoğunda "¿has oído?" diye sorulur.
  de: Fiilin iki parçası soruyu çerçeveler. «Donner», "Donnerstag" (perşembe) kelimesinde de geçer.
  fr: Arkadaşlar düz cümle sırası ve yükselen sesle sorar. Hızlı konuşmada «tu as», "t'as" olur.
  it: «Sentito», "duymak" gibi işitmeyi, hissetmeyi ve koku almayı anlatabilir. Hangisi olduğunu nesne gösterir.
  pt: «Você», "sen" demektir ama fiil "o" için olduğu gibi çekilir. «Trovão» vurgulu bir geniz sesiyle biter.
  ja: Sesin duyulup duyulmadığını sorarsınız; samimi konuşmada ek düşer. «雷» şimşeği de kapsar.
look-rainbow:
  from: 5603ac
  labels: bakmak | bir | gökkuşağı
  keywords: ebemkuşağı, gökyüzü, renkler, alkım, yağmur sonrası
  glosses: en/Look = bak | es/Mira = bak | de/Guck = bak | fr/Regarde = bak | it/Guarda = bak | pt/Olha = bak | ja/見て = bak | ja/だ = -dir
  en: «Look» yalnızca dikkat çekiyorsa "at" istemez. «-bow», ok atılan yaydır.
  tr: Buradaki Avrupa dillerinde bir yay olan şey, Türkçede kuşaktır. Çift k, "gök" ile «-kuşağı» parçalarının buluştuğu yerdir.
  es: «Arcoíris», Yunan gökkuşağı tanrıçası İris'in yayıdır. "Arco iris" diye ayrı da yazılabilir.
  de: «Mal», "baksana" gibi emri hafif ve dostça yapar. Güneyde daha çok "schau mal" duyarsınız.
  fr: Adı "gökteki yay"dır; yağmurdan söz edilmez. Çoğulu "arcs-en-ciel" de aynı okunur.
  it: «Guarda», "bak" demektir. «Arcobaleno», yay ile ışık parıltısını birleştirir.
  pt: «Olha», "olho" (göz) ile yakın akrabadır. «Arco-íris» çoğulda da aynı kalır.
  ja: Samimi "-dir" olan «だ», bir şeyi yeni fark etmenin heyecanını katar.
sit-in-shade:
  from: 02ae37
  labels: biz | oturmak | -de | artikel | gölge
  keywords: gölgelik, güneş, sıcak, serinlemek, dinlenmek
  glosses: us = biz | let = hadi | seat = oturtmak
  en: «'s», "us" kısaltmasıdır. «Shade» güneşten korunulan yer, "shadow" ise bir şeyin düşürdüğü biçimdir; Türkçede ikisi de gölgedir.
  tr: 'Bütün bağları ekler kurar: edatın yerinde «-de», öneri için «-alım». Birkaç dildeki "kendimizi" de gerekmez.'
  es: «-nos» (kendimizi) eklenince "sentemos" son s'sini yitirir. «Sombra», "sombrero" kelimesinin köküdür.
  de: Oturmak bir harekettir; «in» bu yüzden «den» alır ve "gölgeye" demektir. Oturduktan sonra "im Schatten" (gölgede) olursunuz.
  fr: «À l'ombre», güneşten uzakta demektir. "Dans l'ombre" ise karanlıkta, gözden ırak olmaktır.
  it: «-iamo-», "-alım" demektir; «-ci» "kendimizi" ekler. «All'», ünlüden önce "a" ile "la" kaynaşmasıdır.
  pt: «Vamos» (gidiyoruz), gündelik "-alım"dır. «Na», "em" ile "a" kaynaşmasıdır.
  ja: «座ろう» kelimesinin sonundaki uzun ō onu öneri yapar. «日陰», "güneş" ve "gölge" ile yazılır.
never-seen-snow:
  from: 4b09ed
  labels: ben | hiç (asla) | görmek | artikel | kar
  keywords: ilk kez, kış, hayatımda, deneyim, daha önce
  glosses: pt/vi = gördüm
  en: «Never», yardımcı fiille «seen» arasında durur; fiil ayrıca olumsuz olmaz. Genel olarak kar artikel almaz.
  tr: «Hiç» burada «-me-» ile "asla" olur; İngilizce ve Almancada tek olumsuz kelime yeter. Yardımcı fiil de gerekmez.
  es: 'Fiilden önce «nunca» olumsuzluk için yeter. Sonra gelirse "no" da gerekir: "no he visto nunca".'
  de: «Noch nie», "şimdiye dek hiç" demektir; ileride olabileceğini sezdirir.
  fr: «Jamais», "pas" kelimesinin yerini alır. «N'» ile yalnızca yardımcı fiili sarar; «vu» sonra gelir.
  it: «Mai», "hiç" gibi «non» ile olumsuz olur. «Non» olmadan "hai mai visto?", "hiç gördün mü?" demektir.
  pt: Basit geçmiş «vi», Türkçedeki gibi yardımcı fiil olmadan bugüne kadarki hayatınızı kapsar.
  ja: Burada "hiç" için ayrı bir kelime kullanılmaz. «ことがない», "kar görmüşlüğüm yok" demeye benzer.
fog-thick:
  from: 07f23c
  labels: artikel | sis | olmak | çok | yoğun
  keywords: sisli, pus, görüş mesafesi, göz gözü görmüyor, duman
  en: Sis, çorba ya da duvar gibi «thick» (koyu, kalın) olur. İnce olanına "mist" denir.
  tr: Sis İngilizcede "kalın", Almancada "sık", Portekizcede "güçlü" olur. Türkçe, trafik için de kullandığı «yoğun» sıfatını seçer.
  es: «Espesa», sos gibi koyu demektir. Kalın kitap ya da duvar için "grueso" denir.
  de: Sis, trafik ya da orman gibi «dicht» (sık) olur. İngilizcede pus demek olan "mist", Almancada gübredir.
  fr: «Brouillard», "brouiller" (bulandırmak) ile akrabadır. Hafif pusa "brume" denir.
  it: «Fitta», dişil «nebbia» kelimesine uyar; «molto» ise burada zarftır ve cinsiyete göre değişmez.
  pt: Brezilyalılar yağmur gibi sise de çoğu kez "güçlü" der. Portekiz'de sisin olağan adı "nevoeiro"dur.
  ja: «濃い», "koyu" demektir; koyu kahve ve koyu renkler için de kullanılır.
sun-sets:
  from: fc2bd6
  labels: ne zaman | artikel | güneş | batmak
  keywords: gün batımı, akşam, alacakaranlık, saat kaçta, günbatımı
  glosses: de/unter = alta
  en: «Set» genellikle nesne ister; ama güneş kendiliğinden batar. Aynı iki kelime "sunset" (gün batımı) ismini kurar.
  tr: Güneş Fransızcada "yatar", İspanyolcada "kendini koyar"; Türkçede, Japoncadaki gibi batar. «Kaçta» doğrudan saati sorar.
  es: Güneş "kendini koyar". Saat sorarken «a qué hora», "cuándo" kelimesinden daha yaygındır.
  de: Güneş, batan bir gemi gibi "alta gider". Doğuşunu sormak için son kelimeyi "auf" yapın.
  fr: Güneş, insan için kullanılan fiille "yatar". «Il», soruyu kurmak için özneyi yineler.
  it: '«Tramonta», "monte" (dağ) kelimesinden türer: güneş dağların ardına geçer. Özne sona gelir.'
  pt: Portekizce çoğulla "hangi saatler" diye sorar. Özenli dilde "a que horas" diye başlanır.
  ja: Türkçedeki gibi güneş "batar". «何時» ortada, yanıtta saatin geleceği yerde kalır.
summers-humid:
  from: f66f74
  labels: artikel | yazlar | burada | olmak | nemli
  keywords: rutubet, nem, yapış yapış, bunaltıcı, iklim
  en: Artikelsiz çoğul genel bir yargı kurar. «Humid» sıcak hava içindir; soğuk ve ıslak havaya "damp" denir.
  tr: İngilizce ve Almancada yazlar nemli "olur"; Türkçede nemli "geçer". «Geçer» kelimesinin eki, bunun hep böyle olduğunu gösterir.
  es: «Son», yazların her zaman nasıl olduğunu söyler. Tek bir bunaltıcı gün için "está" kullanırdınız.
  de: «Schwül» aynı anda sıcak ve nemli demektir. İki noktayı atlamayın; "schwul", "eş cinsel" anlamına gelir.
  fr: Genel bir yargı «les» ister. «Humides» yağmuru da düşündürebilir; bunaltıcı gün "lourd", yani ağırdır.
  it: '«Estati», i ile bitse de dişildir; bunu «le» ve «umide» gösterir. Yapış yapış sıcağın ayrı bir adı vardır: "afa".'
  pt: Tekil "verão", çoğulda «verões» olur. Portekiz'de okunmayan bir h ile "húmidos" yazılır.
  ja: '«蒸し暑い», "buhar" ile "sıcak" kelimelerini birleştirir. «ここ», "bura" gibi isimdir: buranın yazı.'
dark-early:
  from: a22756
  labels: dolgu özne | olmak (hâle gelmek) | karanlık | erken | -de | kış
  keywords: akşam oluyor, gün ışığı, kısa günler, alacakaranlık, gün batımı
  glosses: en/It = dolgu-özne | de/es = dolgu-özne | fr/Il = dolgu-özne
  en: Sıfattan önce «gets», "olur, hâline gelir" demektir. «In winter», "the" ile de onsuz da kullanılır.
  tr: İngilizce ve Almancadaki iki kelimenin yerinde, "kara"dan türeyen tek bir fiil vardır. «Kışın» da edat değil, özel bir zaman eki alır.
  es: «-ece» eki, "oscuro" (karanlık) sıfatını "kararır" yapar. Hava fiilleri gibi öznesizdir.
  de: «Im», "in dem" kaynaşmasıdır; her mevsim ve ayla kullanılır. «Dunkel» fiili tamamladığı için sona gelir.
  fr: Fransızca "gece yapar" der. Üç mevsim «en» alır; ama ilkbahar "au printemps" olur.
  it: '«D''inverno», mevsimi "-in" anlamındaki edatla kurar: kışın. «Presto» erken, yakında ya da çabuk olabilir.'
  pt: «No» olumsuzluk değildir; "em" (-de) ile "o" artikelinin kaynaşmasıdır.
  ja: Kış cümlenin konusudur; bu yüzden "-de" istemez. "Hayai" de "kurai" de fiilden önce «-く» ile biter.
cannot-stand-heat:
  from: f67934
  labels: ben | -ebilmek | -me (olumsuzluk) | dayanmak | artikel | sıcak
  keywords: katlanamıyorum, bunaldım, çekilmez, tahammül, kavurucu
  glosses: en/can't = -emez | ja/耐えられない = dayanamaz
  en: «Can't» ardından «stand», "dayanmak" demektir; burada ayakta durmak anlamına gelmez.
  tr: Buradaki Avrupa dillerinde sıcak düz nesnedir; «dayan-» ise yönelme eki ister. Birçoğunun söylemediği "yapamama" da «-amı-» içindedir.
  es: «Soporto», "katlanırım" demektir ve "-ebilmek" istemez. Birini desteklemek "apoyar"dır.
  de: Dayanmak, "sonuna kadar tutmak"tır; "-ebilmek" gerekmez. «Nicht» geç gelir, ayrılan «aus» parçasının hemen önünde durur.
  fr: «Supporte», "katlanırım" demektir. Söz hem sıcaktan nefret etmeyi hem de sıcağın dokunmasını anlatır.
  it: «Il», "sıcak" sıfatını Türkçedeki gibi isim yapar. «Sopporto» ile "supporto" (desteklerim) arasında tek ünlü fark vardır.
  pt: «Aguento» zaten dayanabilmek demektir. İçindeki u okunur.
  ja: «-さ», "-lık" gibi sıfatı isim yapar. Fiil de Türkçedeki gibi «-られ-» (-ebil) ile «-ない» (-me) eklerini dizer.
sea-calm:
  from: 48ff7c
  labels: artikel | deniz | idi | sakin
  keywords: dalgasız, çarşaf gibi, durgun, plaj, yüzmek, dalga
  en: «Calm» kelimesindeki l genellikle okunmaz. Amerikalılar plajda «sea» yerine çoğu kez "ocean" der.
  tr: Buradaki Avrupa dillerinde ayrı bir fiil olan "idi", Türkçede «-di» olarak doğrudan sıfata gelir. Artikel de yoktur.
  es: '«Estaba», sahneyi o zamanki hâliyle çizer. Denizciler ve şairler denizi çoğu kez dişil yapar: "la mar".'
  de: Deniz için güvenli kelime «Meer» olur. "Die See" de denizdir; ama "der See" göldür.
  fr: «Mer» dişildir ve "mère" (anne) ile aynı okunur. «Était», betimlemelerin geçmiş zamanıdır.
  it: «Mare», cinsiyetini gizleyen e ile biter; eril olduğunu «il» ve «calmo» gösterir. Dalgalı deniz "mosso"dur.
  pt: «Estava» o günkü durumu anlatır. "Era calmo", oradaki denizin hep sakin olduğunu söylerdi.
  ja: «穏やか» zamana göre değişmeyen türden bir sıfattır; geçmişi «でした» taşır. "Sakin" gibi, insan için de kullanılır.
wear-sunscreen:
  from: a20805
  labels: -me (olumsuzluk) | unutmak | artikel | güneş | krem
  keywords: güneş koruyucu, losyon, güneş yanığı, plaj, faktör, sürmek
  glosses: en/Don't = -me | en/forget = unut | es/olvides = unut | de/Vergiss = unut | fr/oublie = unut | it/dimenticare = unutmak | pt/esquece = unut | ja/忘れないで = unutma
  en: '«Sunscreen» adını işinden alır: sizi güneşten perdeler. İngiltere''de çoğu kez "sun cream" denir.'
  tr: İngilizce ve İspanyolcada başa gelen olumsuzluk, en sondaki «-ma» ekidir. Vurgu «-ma» üzerine kayarsa kelime isim olur.
  es: Olumsuz emir dilek kipiyle kurulur; "olvida", «olvides» olur. Birçok ülkede "bloqueador" da denir.
  de: «Nicht», Türkçedeki gibi en sona gelir; o ana kadar cümle "güneş kremini unut" diye duyulur.
  fr: Güneş, isimden sonra gelen «solaire» sıfatıyla anılır. Samimi emir «oublie» sonda s almaz.
  it: Arkadaşa "yapma" demek için İtalyanca «non» ile mastarı kullanır.
  pt: Brezilyalılar arkadaşa «não esquece» der. Yazıda "não esqueça" olur.
  ja: Güneş kremi, "güneş yanığı durdurucu"dur. «-ないで» eki, "-ma" gibi bir şeyin yapılmamasını ister.
see-stars:
  from: a329a3
  labels: insan (herkes) | -ebilmek | görmek | artikel | yıldızlar
  keywords: gece, açık gökyüzü, yıldız seyretmek, gözüküyor, yıldızlı
  glosses: one = insan
  en: Bu «you» herhangi biridir. İngilizce, görme ve duyma fiilleriyle «can» kullanmayı sever.
  tr: Birkaç dil genel bir özne koyar; Türkçede özne yıldızlardır. «Gör-» köküne gelen «-ün-», göreni cümleden çıkarır.
  es: «Se ven», "görünüyorlar" demektir. Özne yıldızlar olduğu için fiil çoğuldur.
  de: «Man» genel olarak insanlardır. Çift n ve büyük harfle "Mann" ise adamdır.
  fr: «On» herhangi biri, konuşmada ise "biz"dir. Görmek, görebildiğinizi zaten kanıtlar; "-ebilmek" söylenmez.
  it: «Si», "-ün" eki gibi göreni siler; fiil yıldızlara uyar. Yalnızca ay için "si vede la luna" denir.
  pt: Aslında "için verir" demek olan «dá para», bir şeyin mümkün olduğunu söylemenin gündelik yoludur.
  ja: «見える», "görünmek" gibi kendiliğinden göze gelen şey içindir. Bilerek bakmak "miru" olur.
depends-on-weather:
  from: 988bda
  labels: o | bağlı olmak | -e | artikel | hava
  keywords: belki, hava durumu, plan, duruma göre, bakarız
  glosses: of = -den | of-the = -den+artikel
  en: «Depends», "of" değil, «on» alır. "It depends" (duruma bağlı) tek başına da tam bir yanıttır.
  tr: Buradaki öteki diller fiil kullanır. «Bağlı» ise sıfattır; cümlede fiil de özne de söylenmez.
  es: Fiil "-e" değil, "de" (-den) edatını ister; o da "el" ile kaynaşıp «del» olur. İspanya'da "depende del tiempo" denir.
  de: Kelimesi kelimesine "havadan sarkıyor" denir; Latin kökenli dillerdeki fiilin kökünde de aynı imge vardır. «Vom», "von dem" sözünün kısasıdır.
  fr: «Météo» hava tahmini, gündelik dilde de havanın kendisidir. "Du temps" da olur ama "zamana" diye anlaşılabilir.
  it: Fiil "da" (-den) edatını ister; o da "il" ile birleşip «dal» olur. «Tempo» kelimesinin zaman olmadığını bağlam söyler.
  pt: «Do», "de" ile "o" kaynaşmasıdır. Brezilya'nın çoğunda «depende» kelimesinin son hecesi "ci" diye okunur.
  ja: Belirleyici olan şeyin ardına «によります» koyun. "Hito ni yorimasu", "kişiye bağlı" demektir.
think-will-rain:
  from: 9aa88f
  labels: ben | sanmak | ki | dolgu özne | yağmur yağmak
  keywords: galiba, hava durumu, tahmin, herhâlde, şemsiye, sağanak
  glosses: en/it = dolgu-özne | de/es = dolgu-özne | fr/il = dolgu-özne | ja/雨 = yağmur
  en: Düşünce, «I think» sözünü doğrudan izler. Bağlaç "that" kullanılabilir ama konuşurken genellikle atılır.
  tr: Buradaki Latin kökenli diller araya bir bağlaç koyar. «Sanırım» ise "galiba" gibi cümleyi açar; ardından düz cümle gelir.
  es: Bağlaç «que» burada atılamaz. Gündelik tahminlerde «creo» (inanıyorum), "pienso" kelimesinden daha yaygındır.
  de: 'Bağ yalnızca virgül olunca «wird» ikinci sırada kalır. "Dass" eklenirse sona gider: "dass es regnen wird".'
  fr: Bağlaç "que" atılamaz; ünlüden önce «qu'» olur. Yakın geleceği «va» kurar.
  it: '«Penso che» genellikle dilek kipi ister; ama tahminde düz gelecek zaman da olur: «pioverà».'
  pt: «Acho que», "achar" (bulmak) fiilinden gelen gündelik "sanırım"dır. Bağlaç «que» kalmak zorundadır.
  ja: Düşünce başa gelir; «と», "diye" gibi onu kapatır; "düşünüyorum" sondadır. Yalnızca bu son fiil kibar biçimdedir.
sunny-but-cold:
  from: 37f79e
  labels: olmak (güneşli) | güneşli | ama | olmak (soğuk) | soğuk
  keywords: ayaz, serin, açık hava, güneş var, buz gibi
  glosses: "en/It's = -dir : dolgu-özne + olmak | en/it's = -dir : dolgu-özne + olmak | de/Es = dolgu-özne | de/es = dolgu-özne | fr/Il = dolgu-özne | fr/il = dolgu-özne | de/ist = -dir | it/è = -dir | pt/está = -dir | ja/晴れてる = açmış"
  en: «But», her biri kendi göstermelik «it» öznesini taşıyan iki cümleyi bağlar. Kısası "it's sunny but cold" olur.
  tr: İngilizce ve Almanca burada özneyi de fiili de yineler. Türkçede «hava» iki yarının da öznesidir ve bir kez söylenir; «ama» virgül istemez.
  es: «Pero» karşıtlık ekler ve önüne virgül alır. Hava hem güneş hem soğuk "yapar".
  de: «Aber» sırayı değiştirmez; «es ist» iki yarıda da aynıdır. İkincisi çoğu kez atılır.
  fr: «Mais», iki tam cümleyi sırayı değiştirmeden bağlar. «Il fait beau» (hava güzel), güneşli demenin olağan yoludur.
  it: '«Ma» kelimesinin iki yanı ayrı fiiller ister: güneş "vardır", ama hava soğuk "yapar".'
  pt: «Mas», "ama" demektir. Birçok Brezilyalı onu "mais" (daha) gibi söyler; ikisini yalnızca yazım ayırır.
  ja: «けど» (ama) ilk yarının sonuna yapışır; bu yüzden durak ondan önce değil, sonra gelir.
stayed-because-snowed:
  from: d9f753
  labels: biz | kalmak | çünkü | dolgu özne | kar yağmak
  keywords: mahsur kaldık, tipi, yollar kapandı, kar yüzünden, sebep
  glosses: en:stayed = kaldı | pt:stayed = kaldık | ja:stayed = kaldı | fr:snowed = kar-yağmış | it:snowed = kar-yağmış | one = insan | are = -iz | fell = yağdı | en/it = dolgu-özne | de/es = dolgu-özne | fr/il = dolgu | ja/雪 = kar
  en: '«Because», kendi öznesi olan tam bir cümlecik açar. Ardından cümle değil de isim gelecekse "because of" gerekir: "because of the snow" (kar yüzünden).'
  tr: İngilizce ve Almancada sebep bildiren yan cümle burada sona gelir ve bağlaçla açılır. Türkçede başa gelir, isimleşir ve «için» ile kapanır.
  es: «Porque» ardından «nevó» tek başına bir cümleciktir. Şimdiki zamanda da aynı olan «quedamos» fiilinin geçmiş olduğunu da o gösterir.
  de: «Weil» fiilini yan cümlenin sonuna yollar. Konuşmada "weil es geschneit hat" da duyulur.
  fr: '"Parce que", «il» önünde son ünlüsünü yitirir. «On» gündelik "biz"dir ve tekil «est» alır.'
  it: «Perché» burada "çünkü" demektir; aynı kelime "neden" diye de sorar. Yalnızca kadınlardan oluşan bir grup "rimaste" der.
  pt: «Porque» ardından «nevou» tek başına bir cümleciktir. Brezilya'da «ficamos» hem "kalıyoruz" hem "kaldık" demektir.
  ja: Sebep bildiren yan cümle, Türkçedeki gibi başa gelir ve «ので» (için) ile biter. Bu, "kara" sözünden daha yumuşak ve kibardır.
