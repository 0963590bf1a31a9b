what-time:
  from: 9d0cd8
  labels: ne | saat | olmak | dolgu özne
  keywords: zaman, saati sormak, saatiniz kaç, vakit, kol saati
  glosses: en/it = dolgu-özne | de/es = dolgu-özne | fr/il = dolgu-özne | de/Wie = ne-kadar
  en: «It» hiçbir şeyi göstermez. «Time» hem saatin kaç olduğu hem de genel olarak zaman için kullanılır.
  tr: İspanyolca ve Fransızca "hangi saat" diye sorar; Türkçe sayıyı sorar ve fiil istemez. Sıra ters olsa, "kaç saat" süreyi sorardı.
  es: Saat için "tiempo" değil, «hora» denir. Soru tekildir ama yanıtların çoğu çoğul "son las" ile başlar.
  de: Almanca, sabahın köründe bile "ne kadar geç?" diye sorar. "Wie viel Uhr ist es?" (saat kaç?) da olur.
  fr: Saat «heure» ile sorulur. "Quel temps" deseniz havayı sormuş olurdunuz.
  it: İtalyanca çoğulla, "hangi saatler" diye sorar. Tekil "che ora è?" de doğrudur.
  pt: 'Özne saatlerdir; bu yüzden fiil çoğuldur: «são». Saat birde yanıt tekile döner: "é uma hora".'
  ja: Soru genellikle «今» (şimdi) ile açılır. «何-» yerine bir sayı koyarsanız saati söylemiş olursunuz.
no-time:
  from: 1d2886
  labels: ben | değil | sahip olmak | vakit
  keywords: zamanım yok, meşgulüm, acelem var, yoğunum, müsait değilim
  glosses: I-have = sahibim | it/ho = sahibim | not = değil
  en: «Time» burada artikel almaz. "I have no time" aynı anlamdadır ama biraz daha güçlüdür.
  tr: Buradaki Avrupa dilleri "sahip olmak" fiilini kullanır. Türkçede olumsuzluğun tamamını «yok» taşır; siz yalnızca «-im» ekindesiniz.
  es: «Tiempo» süre olarak zamandır; hava durumu da demektir. Saatin gösterdiği zaman "hora"dır.
  de: Artikelsiz isim genellikle "kein" ile olumsuz yapılır; burada dişil «keine». Meşgul olduğunuzu söylemenin olağan yolu da budur.
  fr: 'Fransızca burada artikel kullanır: bu iş için gereken zaman. Hızlı konuşmada "j''ai pas le temps" olur.'
  it: «Tempo» burada hız değil, sıradan zamandır. «Non ho» ardından artikel istemez.
  pt: Brezilyalılar yoğun bir dönem için "estou sem tempo" (vakitsizim) da der.
  ja: Türkçedeki gibi özne vakittir ve "yoktur". «ない», "aru" (var) fiilinin düzensiz olumsuzudur.
back-in-five:
  from: 13aae0
  labels: ben | dönmek | sonra (süre) | beş | dakika
  keywords: hemen geliyorum, birazdan, bekle, geri gelmek, az sonra
  glosses: return = dönmek | future = geniş-zaman
  en: '«Be back» yolculuğu değil, sonucu söyler: dönmüş olmak. «In», şu andan ileriye doğru sayar.'
  tr: İngilizce ve Almanca "beş dakika içinde" der; Türkçede süreyi yönelme eki «-ya» koyar. «-er-» de söze vaat havası verir.
  es: Yakın gelecek için şimdiki zaman yeter. «Vuelvo», o'su vurguda ue olan "volver" fiilindendir.
  de: Almanca "dönmüş durumdayım" der; geleceği zaman sözü gösterir. Cümleyi «zurück» kapatır.
  fr: «Dans», beş dakika sonra demektir. "En cinq minutes" ise işin ne kadar sürdüğünü söylerdi.
  it: Şu andan sonraki süre, aslında "arasında" demek olan «tra» ile söylenir. "Fra" tam eş anlamlısıdır.
  pt: Söz vermek için şimdiki zamandaki «volto» yeter. «Em» yerine "daqui a" (buradan ... -e) da kullanılabilir.
  ja: '«で», gereken süreyi izler: beş dakikada. «戻る» olduğunuz yere dönmektir; eve dönmek "kaeru" olur.'
half-past-three:
  from: 3d8dbc
  labels: dolgu özne | olmak | buçuk | geçe | üç | saat
  keywords: üç otuz, 15.30, yarım, saat söylemek, öğleden sonra
  glosses: en/It's = -dir | de/Es = dolgu-özne | fr/Il = dolgu-özne | en/half = yarım | es/media = yarım | de/halb = yarım | fr/demie = yarım | it/mezza = yarım | pt/meia = yarım
  en: 'Yarım, saatten önce söylenir: üçü yarım geçe. Burada "o''clock" eklenmez. Amerikalılar daha çok "three thirty" der.'
  tr: 'İngilizce burada "yarım" der; Türkçede sayıdan sonra ayrı bir kelime kullanılır: «buçuk». Araya "ve" ya da "geçe" de girmez.'
  es: '"Horas" (saatler) söylenmeden anlaşıldığı için «son» ve «las» çoğuldur. Yarım, «y» (ve) ile eklenir.'
  de: Almanca sonraki saate doğru sayar. «Halb vier», dördün yarı yolu, yani dört buçuk değil üç buçuktur.
  fr: «Heures» atılamaz. Tarifelerde öğleden sonra için "quinze heures trente" (on beş otuz) denir.
  it: «Le», "le ore" (saatler) yerine geçer; fiil bu yüzden çoğuldur. "E mezzo" da «e mezza» kadar doğrudur.
  pt: Saatten önce artikel gelmez. «Meia», "meia hora" (yarım saat) sözünün kısasıdır.
  ja: «半», "buçuk" gibi saatin hemen ardına gelir. Araya "ve" ya da "geçe" girmez.
how-long-takes:
  from: 2be19d
  labels: ne kadar | uzun (süre) | o | sürmek
  keywords: süre, kaç dakika, kaç saat, yolculuk, zaman almak
  en: '«Long» (uzun) burada "zaman" demeden süreyi ölçer. İş, harcadığı dakikaları "alır": «take».'
  tr: İspanyolca, Fransızca ve İtalyanca "ne kadar zaman" der. Türkçede «ne kadar» yeter; fiyatı değil süreyi sorduğunuzu «sürer» gösterir.
  es: İspanyolca "ne kadar zaman" diye sorar. «Tarda», zaman almayı anlatır ve "tarde" (geç) ile akrabadır.
  de: Almanca burada "nehmen" (almak) kullanmaz. «Dauert», tam olarak "sürer" demektir.
  fr: «Combien» isimden önce «de» ister. «Prend», "zaman almak" sözündeki gibi sıradan "almak" fiilidir.
  it: «Ci vuole», "gerekir" demektir; öznesi zamandır. Birkaç saat için "ci vogliono" olur.
  pt: «Leva», bir şeyi götürmek için de kullanılır. "Demora" da olur ve beklemeyi sezdirebilir.
  ja: «かかります» hem zaman hem para için kullanılır; başka bir ortamda bu soru "ne kadar tutar?" demektir.
free-saturday:
  from: d1db6f
  labels: olmak | sen | boş (müsait) | -de | cumartesi
  keywords: müsait misin, hafta sonu, plan, davet, işin var mı
  glosses: are = -sin | have = sahip
  en: Gün adları «on» alır; Amerikalılar bunu çoğu kez atar. «Free» burada planı olmayan demektir.
  tr: İngilizce, İspanyolca ve Fransızcada kişi "serbest", Türkçede «boş» olur. Gün adı da edat ya da artikel istemez.
  es: Gün adı burada edat değil, «el» artikelini alır. "Los sábados", "cumartesileri" demek olurdu.
  de: Almanca "vaktin var mı?" diye sorar. "Hast du frei?", izinli olup olmadığınızı sorardı.
  fr: Yalın «samedi» bu cumartesidir. Artikelle "le samedi", "cumartesileri" demektir.
  it: Gün adı edatsız ve küçük harfle yazılır. «Libera» kadına, "libero" erkeğe söylenir.
  pt: «No», edatla artikelin kaynaşmasıdır. «Sábado» erildir; pazartesiden cumaya kadarki günler dişildir ve "na" alır.
  ja: Bir koltuk için sorar gibi, cumartesinin boş olup olmadığını sorarsınız. «土曜日», Japonların "toprak yıldızı" dediği Satürn'ün günüdür.
what-day:
  from: e69aeb
  labels: ne | gün | olmak | bugün
  keywords: tarih, hangi gün, takvim, hafta, ayın kaçı
  glosses: one = insan | en/it = dolgu-özne
  en: Bu, haftanın gününü sorar. Ayın kaçı olduğunu öğrenmek için "what's the date?" deyin.
  tr: Buradaki Avrupa dilleri "hangi gün" der; Türkçe günler arasından seçtirir. «Bugün» de "bu" ile "gün"ün birleşimidir.
  es: «Día», a ile bitse de erildir. Yanıt haftanın günü de olabilir, tarih de.
  de: Almanca "hangi gün" diye sorar; «-er», eril «Tag» kelimesine uyar. "Welchen Tag haben wir?" de duyulur.
  fr: 'Kelimesi kelimesine "biz hangi günüz?" diye sorulur; «on» konuşma dilindeki "biz"dir. Yanıt da böyledir: "on est lundi".'
  it: Buna genellikle haftanın günüyle yanıt verilir. Tarih için İtalyanlar "quanti ne abbiamo?" (ayın kaçı?) diye sorar.
  pt: 'Tarihi de haftanın gününü de sorabilir. İş günleri numaralıdır: pazartesi "segunda" (ikinci), salı "terça" (üçüncü).'
  ja: '«何曜日» yalnızca haftanın gününü sorar. Ayın kaçı olduğu ayrı bir kelimeyle sorulur: "nannichi".'
wait-moment:
  from: 63b6bb
  labels: beklemek | bir | an | lütfen
  keywords: bir saniye, durun, biraz, hatta kalın, sabır
  glosses: you = siz | en/Wait = bekleyin | es/Espere = bekleyin | de/Warten = bekleyin | fr/Attendez = bekleyin | it/Aspetti = bekleyin | pt/Aguarde = bekleyin
  en: «Wait», süreden önce "for" istemez. "One moment, please" daha yumuşak bir biçimdir.
  tr: Buradaki Avrupa dilleri "bir an" ister; Türkçe «bir dakika» der ve bu tek başına da yeter. Emri «-yin» kibarlaştırır.
  es: '"Esperar" hem beklemek hem ummaktır. Dostça bir "momentito", "bir dakikacık" gibi bekleyişi kısaltır.'
  de: «Bitte» rahatça ortada durur. Süre, nesne biçimini alır; «einen» bundandır.
  fr: «Attendez», "bekleyin" demektir. «Un instant», "un moment" sözünden daha kısa bir bekleyiş vadeder.
  it: «Un attimo», gündelik "bir saniye"dir. «Aspetti» kibar emirdir; arkadaşa "aspetta" denir.
  pt: «Aguarde», gişelerin ve telefon hatlarının "bekleyin"idir. Arkadaşlar "espera aí", çoğu kez de kısaca "peraí" der.
  ja: Görevliler müşterilere böyle söyler. «少々» resmî bir "biraz"dır; «々» işareti önceki karakteri yineler.
get-up-early:
  from: b000d8
  labels: ben | hep | kalkmak | erken
  keywords: uyanmak, sabah, alışkanlık, erkenci, her zaman
  glosses: get = geçmek
  en: «Always» fiilden önce, «early» sonra gelir. «Get up» kalkmak, "wake up" ise uyanmaktır.
  tr: Birkaç dil "kendimi kaldırırım" der; Türkçede yalın bir fiil yeter. Alışkanlığı «-ar-» gösterir.
  es: 'Kalkmak, kendini kaldırmaktır. Çok erken kalkmak için ayrıca tek bir fiil vardır: "madrugar".'
  de: '"Aufstehen" (kalkmak) ikiye ayrılır; iki zarf da «stehe» ile «auf» arasına sığar.'
  fr: «Me lève», "kendimi kaldırırım" demektir. «Toujours» burada fiili izler; «je» ile fiilin arasına giremez.
  it: «Presto» burada "erken", başka yerde "yakında" ya da "çabuk" demektir. «Mi» olmazsa «alzo» başka bir şeyi kaldırmaktır.
  pt: 'Brezilya''da konuşurken «levanto» fiilinin dönüşlü zamiri çoğu kez düşer. Portekiz''de kalır: "levanto-me sempre cedo".'
  ja: «起きる» hem uyanmak hem kalkmaktır. «早く», "hayai" (erken) sıfatından yapılmış zarftır.
hurry-late:
  from: e9a077
  labels: acele etmek | dolgu özne | olmak | geç
  keywords: çabuk ol, hadi, geç kaldık, hızlı, oyalanma
  glosses: en/it's = -dir | de/es = dolgu-özne | fr/il = dolgu-özne | ja/急いで = acele-et
  en: «Up» yön değil, ivedilik katar. «It's late» saatle, "we're late" (geç kaldık) ise sizinle ilgilidir.
  tr: Birkaç dilde acele etmek dönüşlü bir fiildir; Türkçede isimle «et» yeter. Vakit için de "geçtir" değil, "geç oldu" denir.
  es: «Apúrate» Latin Amerika'da kullanılır; İspanya'da "date prisa" denir. «Tarde» isim olarak öğleden sonradır.
  de: Almancada "kendinizi" acele ettirirsiniz; «dich» atılamaz. Birkaç arkadaşa "beeilt euch" denir.
  fr: Fiil dönüşlüdür; bu yüzden «toi» ister. «Tard» saat içindir; geç kalan kişi "en retard" olur.
  it: Dönüşlü «-ti» emre bitişir; vurgu «sbrigati» kelimesinin ilk hecesinde kalır.
  pt: «Anda logo» (hadi yürü), ne yapıyor olursa olsun birini acele ettirir. Portekiz'de "despacha-te" denir.
  ja: «遅い» hem "geç" hem "yavaş" demektir. Onu saate «時間» bağlar; çünkü tek başına "mō osoi" genellikle "artık çok geç"tir.
starts-at-eight:
  from: b8984b
  labels: artikel | konser | başlamak | -de | sekiz | saat
  keywords: başlangıç saati, gösteri, program, akşam, etkinlik
  glosses: show = şov
  en: Programlı bir olay, ileride olsa da geniş zamanla söylenir. "O'clock" isteğe bağlıdır.
  tr: Buradaki Avrupa dillerindeki edatın yerinde, yer için de kullanılan «-de» vardır. "Saat" demek isteğe bağlıdır.
  es: 'Saatler, "las horas" yerine geçen dişil çoğul «las» artikelini alır. Yalnızca saat bir tekildir: "a la una".'
  de: «Um» saatlerle "-de", başka yerde "çevresinde" demektir. «Uhr», "saat" gibi aletin de adıdır.
  fr: Burada sayının ardından «heures» gelmelidir. Akşam gösterisinin afişinde "20 h" yazardı.
  it: «Alle», "a" ile "le" kaynaşmasıdır; "ore" (saatler) söylenmeden anlaşıldığı için çoğuldur.
  pt: Brezilya'da pop konseri «show», klasik konser "concerto" olur. «Às» üzerindeki aksan işareti, edatla artikelin kaynaştığını gösterir.
  ja: «に», "-de" gibi saati izler. «始まります» "başlar", "hajimemasu" ise "başlatır" demektir.
arrived-hour-ago:
  from: 16e4a5
  labels: ben | varmak | bir | saat | önce
  keywords: vardım, ulaştım, varış, bekliyorum, evvel
  glosses: en:arrived = ulaştı | pt:arrived = vardım | ja:arrived = ulaştı
  en: «Ago», "önce" gibi süreden sonra gelir. «Hour» kelimesindeki h okunmadığı için "a" değil, «an» denir.
  tr: İngilizce "ago" ile "before" kelimelerini ayırır; Türkçede «önce» ikisine de yeter. Buraya varmak da "gelmek"tir.
  es: 'İspanyolca "önce" için bir fiil kullanır: «hace» (yapar). Onu sürenin önüne koyar.'
  de: «Vor» (önce), Türkçenin tersine süreden önce gelir. Varmak, geçmiş zamanı "habe" ile değil, «bin» ile kurar.
  fr: «Il y a» (var), süreden önce gelince "önce" demektir. Erkekler "arrivé" yazar.
  it: Aslında "yapar" demek olan «fa», "önce" gibi süreden sonra gelir. Erkekler "arrivato" der.
  pt: Geçmiş zamanlı fiille «há», "önce" demektir. Konuşmada "faz uma hora" ve "uma hora atrás" da duyulur.
  ja: «一時間» bir saatlik süredir; "ichiji" ise saat birdir. «前», "önce" ve "ön" gibi hem zaman hem yer bildirir.
nine-to-five:
  from: 05e360
  labels: ben | çalışmak | -den | dokuz | -e kadar | beş
  keywords: mesai, çalışma saatleri, vardiya, iş, ofis
  en: Saatler için yalın sayılar yeter. "A nine-to-five", her türlü düzenli ofis işinin adı olmuştur.
  tr: 'Buradaki Avrupa dillerindeki iki edatın yerinde ekler vardır: başlangıç için «-dan», bitiş için «-e» ile «kadar».'
  es: «De» ile «a» ikilisinde saatler her zamanki "las" artikelini atar. "Desde las nueve hasta las cinco" sözünde artikel geri gelir.
  de: Süre «von» (-den) ile başlar, «bis» (-e kadar) ile biter. Yazılı programda "9 bis 17 Uhr" denirdi.
  fr: 'Tek bir «heures» iki sayıya da yeter; ama çoğu kişi yineler. 24 saatlik düzen konuşmada da yaygındır: "de neuf heures à dix-sept heures".'
  it: Her saat artikelini korur; artikel "da" ile kaynaşıp «dalle», "a" ile kaynaşıp «alle» olur.
  pt: «Das» ve «às» içinde, söylenmeyen "horas" yerine geçen birer çoğul artikel gizlidir.
  ja: «から» ile «まで», Türkçedeki gibi saatlerini izler. Dokuz genellikle "kyū"dur; ama saat dokuz "kuji" olur.
birthday-in-may:
  from: 78fefe
  labels: benim | doğum günü | olmak | -de | mayıs
  keywords: doğdum, ay, tarih, yaş günü, kutlama
  glosses: have = sahip
  en: 'Ay adı «in», belli bir gün ise "on" alır: "on May third". Türkçede ikisi de "-de"dir.'
  tr: İngilizcede ayrı yazılan "benim", tamlamanın ikinci kelimesine eklenir. Edatın yerinde «-ta» vardır; fiil gerekmez.
  es: «Cumpleaños», "yılları doldurur" demektir. Sonunda s olsa da burada tekildir.
  de: Almancada doğum gününe artikelsiz "sahip olunur". Ay adı ise artikel alır; o, «im» içinde gizlidir.
  fr: «Anniversaire» tek başına doğum günüdür. Evlilik yıl dönümü için "de mariage" eklenir.
  it: Ay adları çoğu kez «a» alır. İtalyanlar "compio gli anni a maggio" (yaşımı mayısta dolduruyorum) da der.
  pt: «Aniversário» her şeyden önce doğum günüdür. Portekiz'de çoğu kez "faço anos" (yıl yaparım) denir.
  ja: 'Aylar numaralıdır; «五月», "beşinci ay" demektir. "-ta" karşılığı yoktur: doğum günü mayıstır.'
watch-slow:
  from: e99a64
  labels: benim | saat (kol saati) | olmak | geri
  keywords: kol saati, yanlış, saat ayarı, ileri, durmuş
  glosses: after = geri | en/slow = yavaş | pt/atrasado = geri
  en: «Slow» (yavaş) saat, doğru hızda işlese bile olması gerekenden erken bir zamanı gösterir.
  tr: İngilizce ve Almanca aleti ve süreyi ayrı kelimelerle söyler; Türkçede hepsi "saat"tir. İngilizcenin tersine «saatim» "yavaş" olmaz, geri kalır.
  es: Saat "lento" (yavaş) değil, Türkçedeki gibi «atrasado» (geri) olur. İleri giden saat "adelantado"dur.
  de: Geri kalan saat "arkadan gider"; fiil, ikiye ayrılan "nachgehen"dir. İleri giden saat için "geht vor" denir.
  fr: '"Rötar" ile akraba olan «retarde», tek başına "geri kalıyor" demektir. İleri gidiyorsa "ma montre avance" deyin.'
  it: Türkçedeki gibi saat «indietro» (geri) ya da "avanti" (ileri) olur. «Orologio» duvar saati de olabilir.
  pt: Saat «atrasado» olur; geciken insan ya da otobüs için de aynı kelime kullanılır.
  ja: «遅れてる», "geri kalmış" anlamında bir fiildir; rötarlı tren için de kullanılır. «時計» her türlü saattir.
every-ten-minutes:
  from: 60655d
  labels: o (otobüs) | işlemek | her | on | dakika
  keywords: otobüs, sefer sıklığı, ne sıklıkla, tarife, kalkıyor
  glosses: all = tüm
  en: 'Sefer yapan otobüs "koşar": «runs». «Every» genellikle tekil alır; ama sayıyla «minutes» gibi çoğul da alabilir.'
  tr: 'İngilizce, İspanyolca ve İtalyanca "her on dakika" der. Türkçe sıklığı bir oran gibi kurar: «-da bir».'
  es: Otobüs, Türkçedeki gibi duraktan "geçer". «Cada», cinsiyete ve sayıya göre hiç değişmez.
  de: '"Bus" eril olduğu için otobüse «er» denir. Aralıklar, aslında "tüm" demek olan «alle» ile söylenir.'
  fr: Fransızca "tüm on dakikalar" der. «Toutes», «minutes» kelimesine uyarak dişildir.
  it: Otobüs, Türkçedeki gibi "geçer". «Ogni» tek biçimlidir ve genellikle tekil isim alır; burada sayı olduğu için isim çoğuldur.
  pt: Aralık bildirirken «cada» önüne «a» gelir. Brezilyalılar "de dez em dez minutos" (on dakikadan on dakikaya) da der.
  ja: «おきに», "arayla" gibi süreyi izler. «十分», "juppun" yerine "jūbun" okunursa "yeterli" demektir.
not-ready:
  from: f3f3cb
  labels: ben | olmak | değil | hazır | henüz
  keywords: hazırlanıyorum, bekle, bitmedi, biraz daha, hazırlık
  glosses: not = değil
  en: «Yet» sona gelir ve durumun değişeceğini sezdirir. "Still not ready", "hâlâ hazır değil" gibi sabırsız duyulur.
  tr: 'İngilizce ve İspanyolcada fiil de sıfat da aynı kelimeyle olumsuz olur. Türkçede sıfat için ayrı bir "değil" vardır; kişi ekini de o alır: «değilim».'
  es: «Listo», «estoy» ile "hazır", "soy" ile "zeki" demektir. Kadınlar "lista" der.
  de: «Noch nicht», "henüz değil" demektir. «Fertig» hem "hazır" hem "bitmiş"tir.
  fr: «Pas encore», "henüz değil" demektir ve tek başına yanıt olabilir. Kadınlar t'yi okuyarak "prête" der.
  it: «Pronto», "hazır" demektir; İtalyanlar telefonu da "alo" yerine bununla açar. Kadınlar "pronta" der.
  pt: Cümleyi «ainda não» (henüz değil) açar. Kadınlar "pronta" der.
  ja: Tamamlanmamış olan, hazırlıktır. «まだ» ile «-てない», samimi dilde olağan "henüz değil"dir.
since-when:
  from: 0a32c6
  labels: -den beri | ne zaman | sen | bilmek | onu
  keywords: ne zamandır, öğrenmek, haberin var, sır, farkında
  glosses: you-know = biliyorsun | en:have = yard.fiil
  en: Geçmişte başlayıp süren durum «have» ve «known» ile söylenir. «Since when» çoğu kez şaşkınlık bildirir; yansız soru "how long"dur.
  tr: «Beri», buradaki Avrupa dillerindeki edatların tersine bağlı olduğu sözden sonra gelir ve «-dan» ister. İspanyolca ve Fransızcanın eklediği "onu" da söylenmez.
  es: Bilme hâlâ sürdüğü için «sabes», Türkçedeki gibi şimdiki zamandadır. «Lo», haberin yerini tutar.
  de: «Seit», "beri" gibi şimdiki zamanla kullanılır. Sorudaki "ne zaman", «wann» olur, "wenn" değil.
  fr: Samimi Fransızca düz bir cümle kurar ve «depuis quand» sözünü sona koyar. Fiil şimdiki zamanda kalır.
  it: «Da» ile şimdiki zaman, geçmişten bugüne uzanır. «Lo» (onu) fiilden önce gelir.
  pt: '"Bundan haberin var" der gibi "de" edatı gerekir; o da "isso" ile kaynaşıp «disso» olur. Fiil düz şimdiki zamandadır.'
  ja: «から» hem "-den" hem "-den beri" demektir. Geçmiş zamanlı «知ってた», sizden önce bildiğini sezdirir.
come-before-noon:
  from: 033684
  labels: gelmek | önce | öğle
  keywords: öğlen, sabah, on iki, erken, randevu
  glosses: you = siz | of = -den | of-the = -den+artikel | en/Come = gelin | es/Venga = gelin | de/Kommen = gelin | fr/Venez = gelin | it/Venga = gelin | pt/Venha = gelin | ja/来て = gelin
  en: «Noon» tam saat on ikidir ve artikel almaz. "By noon" on ikiyi de kapsardı.
  tr: «Önce», buradaki Avrupa dillerindeki edatların tersine isimden sonra gelir ve «-den» ister. Emir «gelin» de sondadır.
  es: «Antes», "-den önce" gibi "de" ister; o da "el" ile kaynaşıp «del» olur. «Venga», "venir" fiilinin kibar emridir.
  de: '"Mittag" bütün öğle arasına yayılabildiği için Almanca burada saati söyler.'
  fr: «Midi» bir saat gibi kullanılır ve artikel almaz. «Avant» zaman, "devant" yer içindir.
  it: «Prima» isimden önce «di» ister. «Mezzogiorno» (gün ortası), Güney İtalya'nın da adıdır.
  pt: «Meio-dia», "yarım gün" demektir ve artikelini korur; artikel "de" ile kaynaşıp «do» olur.
  ja: «前», "önce" gibi zamandan sonra gelir. «お昼» hem öğle hem öğle yemeğidir; tam on iki "shōgo"dur.
talk-after-dinner:
  from: f832b5
  labels: biz | konuşmak | sonra | artikel | akşam yemeği
  keywords: akşam yemeği, sohbet, görüşmek, daha sonra, akşam
  glosses: us = biz | let = hadi | one = insan | es:of = -den | pt:of = -den | of-the = -den+artikel
  en: «Let's» içindeki «'s», "is" değil "us" kısaltmasıdır. Öğün adları genellikle artikel almaz.
  tr: İngilizce ve İspanyolcada akşam yemeğinin ayrı bir adı vardır; Türkçede «yemekten sonra» demek yeter. Öneriyi de sondaki «-alım» yapar.
  es: Tek bir ünlü, "hablamos" (konuşuyoruz) sözünü «hablemos» (konuşalım) yapar. «Después», isimden önce «de» ister.
  de: «Lass uns», "-alım" demektir; fiil sona kadar bekler. «Essen», "yemek" gibi sıradaki öğündür; tam adı "Abendessen" olurdu.
  fr: Arkadaşlar öneriyi «on» ve şimdiki zamanla yapar. Quebec ve Belçika'da «dîner» öğle yemeğidir.
  it: «Parliamo» hem "konuşuyoruz" hem "konuşalım" demektir. «Dopo cena» artikelsiz bir kalıptır.
  pt: Öneriyi, aslında "gidiyoruz" demek olan «vamos» yapar. «Jantar», "yemek" gibi hem isim hem fiildir.
  ja: '«後» bir isimdir: "yemeğin sonrasında" konuşursunuz. «話そう» kelimesindeki uzun ō, samimi "-alım"dır.'
time-flies:
  from: ed6b16
  labels: artikel | zaman | geçmek | öyle | çabuk
  keywords: su gibi, akıp gidiyor, hızlı, vakit, göz açıp kapayıncaya kadar
  glosses: by = geçip | es/Qué = ne
  en: Genel olarak zaman "the" almaz. «Fast», "çabuk" gibi zaten zarftır ve "-ly" almaz.
  tr: İngilizce ve Almanca "öyle çabuk" der; Türkçede «ne», «çabuk» önünde ünlem kurar. Fiil yine sonda kalır.
  es: Ünlem «qué rápido» (ne çabuk) ile açılır; bu da özneyi, «el tiempo» sözünü en sona yollar.
  de: «Ver-», «-geht» (gider) fiiline "geçip gitmek" anlamını katar. Genel olarak zaman bile «die» artikelini alır.
  fr: Burada «si», "eğer" değil "öyle" demektir. «Temps» gibi soyut isimler genellikle artikel alır.
  it: 'Zaman «in fretta» (aceleyle) geçer. Kısası "il tempo vola"dır: zaman uçuyor.'
  pt: «Rápido» sıfatı zarf olarak da kullanılır. «Tão» nitelikler, "tanto" miktarlar için "o kadar" demektir.
  ja: «の», "zaman geçer" sözünü "zamanın geçmesi" yapar; hızlı olan da bu geçiştir. Duyguyu «ね» taşır.
two-days-left:
  from: 778aca
  labels: sadece | iki | gün | kalmak
  keywords: geri sayım, son iki gün, az kaldı, son tarih, kalan
  glosses: left = kalmış | are-lacking = eksiktir | but = ancak | de/Es = dolgu-özne | fr/Il = dolgu-özne
  en: «Left», "leave" fiilinden gelir ve "kalmış" demektir. "Sol" anlamıyla ilgisi yoktur.
  tr: Buradaki öteki diller şimdiki zamanı kullanır; Türkçe geçmişle söyler. «Gün» de sayıdan sonra çoğul olmaz.
  es: Günler fiilden sonra gelse de öznedir; «quedan» bu yüzden çoğuldur.
  de: «Es» burada yalnızca ilk sırayı doldurur; «bleiben», «Tage» kelimesine uyar. «Nur noch», eskiden daha çok olduğunu söyler.
  fr: «Ne» ile «que» birlikte, olumsuzluk taşımadan "sadece" demektir. Göstermelik «il» ardından «reste» tekil kalır.
  it: 'Geri sayımda İtalyanca "kaldı" demez; kelimesi kelimesine "iki gün eksik" der: «mancano».'
  pt: Kalan günler "eksiktir". «Dois», «dias» kelimesine uyarak erildir; haftalar "duas" alırdı.
  ja: '«しか» hep olumsuzla kullanılır: iki günden başka yok. «二日» düzensiz olarak "futsuka" okunur.'
tomorrow-holiday:
  from: 2d779d
  labels: yarın | olmak | bir | tatil (resmî)
  keywords: bayram, izin, tatil günü, kapalı, resmi tatil
  en: ABD'de «a holiday» resmî tatil günüdür. İngiltere'de, bizdeki "tatil" gibi, gezi de olabilir.
  tr: Almanca ve Portekizcede resmî tatil için ayrı bir kelime vardır. Türkçede «tatil» hepsini kapsar; ayrımı «resmî» yapar.
  es: «Feriado» artikel istemez. İspanya ve Kolombiya'da "festivo" denir.
  de: «Feiertag», dükkânların çoğunun kapandığı "kutlama günü"dür. Kendi izniniz "Urlaub" olur.
  fr: «Férié» yalnızca resmî tatiller için kullanılan bir sıfattır. Konuşurken önce gün söylenir, sonra «c'est» ile yinelenir.
  it: Artikelsiz «è festa», tatil olduğunu söyler. "Una festa" bir partiyi düşündürürdü.
  pt: «Feriado» resmî tatil, ona benzeyen "férias" ise izindir. Artikel kullanılmaz.
  ja: «祝日» ulusal bayramdır. «日» (gün) karakteri burada iki kez geçer ve her seferinde başka okunur.
train-on-time:
  from: 63dd84
  labels: artikel | tren | varmak | zamanında
  keywords: dakik, vaktinde, rötar, gecikme, tarife, tam saatinde
  glosses: en:arrived = ulaştı | es:arrived = ulaştı | pt:arrived = ulaştı | ja:arrived = ulaştı | de:on = ön-ek
  en: «On time», tarifeye uygun demektir. "In time" ise bir şeye yetişecek kadar erkendir.
  tr: 'İngilizce ve Fransızcadaki iki üç kelimelik kalıp, Türkçede «zamanında» içindedir: "zaman", iyelik «-ın-» ve bulunma «-da».'
  es: «A tiempo», "zamanında" gibi hem dakikliği hem yetişmeyi anlatır. Vurgulu «-ó» geçmişi gösterir; "llego", "varırım" olurdu.
  de: «Pünktlich», "Punkt" (nokta) kelimesinden gelir. "Ankommen" (varmak) fiilinin iki parçası arasında durur.
  fr: «À l'heure», "saatinde" demektir. "À temps" ise yetişecek kadar erkendir.
  it: «Orario» tarifedir; tren "tarifede"dir. Geciken tren "in ritardo" olur.
  pt: «No horário», "tarifede" demektir. Portekiz'de trene "comboio" denir ve "a horas" varır.
  ja: İsimden sonra «-通り», "belirlendiği gibi" demektir. «電車» kelimesi kelimesine "elektrikli araç"tır.
slept-all-day:
  from: 97d351
  labels: ben | uyumak | bütün | artikel | gün
  keywords: gün boyu, yorgun, yatmak, uyku, akşama kadar
  glosses: en:slept = uyudu | pt:slept = uyudum
  en: «All day», "bütün gün" gibi ne artikel ne edat ister. "Every day" ise "her gün" demektir.
  tr: Buradaki Avrupa dillerinin çoğu artikel ister; «bütün gün» süreyi eksiz anlatır. Birkaç dilde «bütün» ile "her" aynı kelimedir.
  es: Artikel «todo» ardından gelir. Çoğul "todos los días", "her gün" demektir.
  de: «Den ganzen Tag» nesne durumundadır; bu, süreyi edatsız gösterir.
  fr: «Journée» bir süre olarak gündür; "jour" ise sayılan gündür.
  it: «Tutto» artikelin önünde durur. «Ho dormito», bugün de yıllar önce de olsa gündelik geçmiş zamandır.
  pt: 'Sıra önemlidir: «o dia todo» bütün gün, "todo dia" her gün demektir.'
  ja: '"Jū" okunan «-中», "boyunca" demektir. «寝てた», uyumadan yatakta yattığınızı da anlatabilir.'
next-week-better:
  from: e2e6c2
  labels: artikel | gelecek | hafta | olmak | daha iyi
  keywords: haftaya, ertelemek, randevu, sonra, uygun
  glosses: that = ki | side = taraf | coming = gelecek
  en: «Next week» şu andan sayar ve artikel almaz. "The next week" ise "ertesi hafta"dır.
  tr: «Gelecek», Portekizce ve Japoncadaki gibi "gelmek" fiilinden türer. «Olur» sözü öneriye çevirir.
  es: «Próxima» burada artikel ister. "La semana que viene" (gelen hafta) da aynı ölçüde yaygındır.
  de: Almancada tarih, Türkçedeki gibi "uyar". «Nächste», "nah" sıfatının "en" biçimidir; "en yakın" da demektir.
  fr: «Prochaine», «semaine» kelimesini izler. Durum için «mieux», daha iyi bir şey için "meilleur" denir.
  it: Yargı, «è meglio», başa gelir; önerdiğiniz zaman sondaki vurgulu yeri alır.
  pt: Türkçedeki gibi "gelen hafta" denir. Brezilya'da konuşurken önündeki artikel çoğu kez düşer.
  ja: Sıfatların üstünlük biçimi yoktur. «のほうが» bir tarafı seçer; siz de o tarafın iyi olduğunu söylersiniz.
come-anytime:
  from: feb6b8
  labels: gelmek | ne zaman olursa | sen | istemek
  keywords: her zaman, davet, uğra, beklerim, kapım açık, ziyaret
  glosses: that = -diği | when = ne-zaman | en/Come = gel | es/Ven = gel | de/Komm = gel | fr/Viens = gel | it/Vieni = gel | pt/Vem = gel | ja/来て = gel
  en: «-ever», "when" kelimesini "ne zaman olursa" yapar. Ziyaret ileride olsa da «want» geniş zamanda kalır.
  tr: Buradaki Avrupa dilleri bağlaç kullanır. Türkçede «-diğin», fiili «zaman» kelimesinin sıfatı yapar; emir de sona kalır.
  es: Dilek kipindeki «quieras», "ne zaman istersen" gibi zamanı açık bırakır; yalın «cuando» böylece genelleşir.
  de: «Wann» zamanı açık bırakır. Tek ünlü farkıyla "wenn du willst", "istersen" demektir.
  fr: 'Yalın «quand», "ne zaman istersen" demeye yeter. Özenli dilde gelecek zaman da kullanılır: "quand tu voudras".'
  it: '«Quando vuoi» tek başına da yanıt olur: "ne zaman istersen" ya da "ben hazırım".'
  pt: «Quiser», dilek kipinin gelecek zamanıdır; Portekizce bunu «quando» ardından, ilerideki bir zaman için kullanır.
  ja: Karşınızdakini "sevdiği bir zamanda" gelmeye çağırırsınız. «ね», ricayı davete çevirir.
set-alarm:
  from: 0e263b
  labels: sen | kurmak | artikel | alarm
  keywords: çalar saat, uyanmak, sabah, saat kurmak, uyuyakalmak
  glosses: es:put = koymak | pt:put = koydu | de/gestellt = kurmuş | ja/かけた = kurdu
  en: Geçmişi «did» taşır. «Set» zaten gösteremezdi; çünkü geçmiş biçimi de «set» olur.
  tr: İspanyolca, Fransızca ve İtalyancada alarm "konur"; Türkçede zemberekli saat gibi kurulur. "Sen" fiilde kalır; «mu» eksiz gelir.
  es: Alarm için "kurmak" yerine "koymak" denir. «Pusiste», "poner" fiilinin düzensiz geçmiş biçimidir.
  de: «Wecker», telefonda bile "uyandırıcı"dır. Almanca "Alarm" ise daha çok tehlikeyi haber verir.
  fr: «Réveil» hem uyanış hem de onu sağlayan saattir. «Mis», "mettre" (koymak) fiilindendir.
  it: «Sveglia», "svegliare" (uyandırmak) fiilinden gelen çalar saattir. "Allarme" hırsız ya da yangın içindir.
  pt: «Despertador», "despertar" (uyandırmak) fiilinden gelir. Telefonda "alarme" de denir.
  ja: «目覚まし» (göz açıcı), "mezamashi-dokei" sözünün kısasıdır. Samimi konuşmada ardındaki nesne eki düşer.
first-time:
  from: 3a051b
  labels: o | olmak | artikel | benim | ilk | sefer
  keywords: ilk kez, ilk defa, yeniyim, acemi, daha önce hiç
  glosses: me = ben
  en: «Time» burada zaman değil, "kez" demektir. Türkçede bunun ayrı bir kelimesi vardır.
  tr: 'Sahip iki kez söylenir: «benim» ve «-im». İngilizcenin tersine "sefer", "zaman"dan ayrı bir kelimedir.'
  es: '"Kez", «vez» olur, "tiempo" değil. Dişildir; bu yüzden «primera» denir.'
  de: '"Kez", "Zeit" değil «Mal» olur. Aynı kelime "einmal" (bir kez) içinde de vardır.'
  fr: Fransızca bu kalıpta genellikle "benim" yerine artikel kullanır. «Fois», "kez" demektir ve tekilde de s ile biter.
  it: 'Aslında "dönüş" demek olan «volta», kezleri sayar. Masallar da onunla açılır: "c''era una volta" (bir varmış bir yokmuş).'
  pt: «Vez», sıra da demektir. «Primeira» kelimesini atarsanız "sıra bende" demiş olursunuz.
  ja: «初めて» tek başına "ilk kez" demektir. Tanışma selamı "hajimemashite" ile akrabadır.
almost-midnight:
  from: 52d0fe
  labels: dolgu özne | olmak | neredeyse | gece yarısı
  keywords: geç, saat on iki, yatma vakti, az kaldı, hemen hemen
  glosses: en/It's = -dir | de/Es = dolgu-özne | fr/Il = dolgu-özne
  en: «Midnight» tam saat on ikidir. "The middle of the night" daha belirsiz ve genellikle daha geç bir saattir.
  tr: Özne de fiil de gerekmez. Türkçe, İtalyanca ve Portekizce gibi geceyi yarıya böler; «neredeyse» de "nerede" kelimesinden türer.
  es: «Medianoche», "son las doce" sözünün tersine tekil «es» alır. «Ya», vaktin nasıl geçtiğini anlamadığınızı sezdirir.
  de: Almanca «fast», "neredeyse" demektir; İngilizce "fast" (hızlı) ile karıştırmayın.
  fr: Saat "c'est" ile değil, «il est» ile söylenir. «Minuit» hem sayının hem "heures" kelimesinin yerini alır.
  it: Saatlerin çoğu çoğul "sono" alır; ama «mezzanotte» tekildir. «Quasi», gündelik "neredeyse"dir.
  pt: «Meia», «noite» kelimesine uyarak dişildir; öğle ise eril "meio-dia"dır.
  ja: Japonca "birazdan gecenin on ikisi" der. "Mayonaka" bir saat değil, gecenin körüdür.
until-when:
  from: 8988e2
  labels: -e kadar | ne zaman | siz | kalmak
  keywords: kaç gün, ayrılış, dönüş, ziyaret, süre
  glosses: are = -siniz | yourself = kendinizi | how = ne-kadar
  en: İngilizce, yanıt olarak tarih beklese bile kalışın süresini sorar. "Until when" anlaşılır ama resmî kaçar.
  tr: '«Kadar», İspanyolca "hasta" edatının tersine bağlı olduğu sözden sonra gelir ve «-a» ister. Soru kelimesi de iki parçalıdır: "ne zaman".'
  es: Bir yerde kalmak dönüşlü "quedarse" fiilidir. «Se» olmazsa «queda», "artar" ya da "bulunur" demektir.
  de: «Bis wann» tek öge sayılır; fiil böylece yine ikinci sıradadır. Planlar için şimdiki zaman yeter.
  fr: '«Restez», "kalıyorsunuz" demektir. «Jusqu''à», "-e kadar" gibi iki parçalıdır: "jusque" ile "à".'
  it: 'Ziyaretçi bir yerde "durur": dönüşlü «si ferma». "-e kadar" burada da iki parçalıdır: «fino a».'
  pt: Şimdiki zamandaki «fica» geleceği de anlatır. «Até», "até logo" vedasındaki kelimedir.
  ja: «いらっしゃいます», bir yerde bulunmanın saygılı fiilidir. Kendiniz için hiç kullanılmaz; bu yüzden "siz" gerekmez.
when-museum-opens:
  from: 6878de
  labels: ne zaman | artikel | müze | açılmak
  keywords: açılış saati, ziyaret saatleri, galeri, gezi, saat kaçta
  en: Soruyu «does» kurar ve s ekini alır; «open» yalın kalır. "When is it open?" bütün açık saatleri sorar.
  tr: İngilizcede açmak ile açılmak aynı fiildir; Türkçe «-ıl-» ile ayırır. «Kaçta» doğrudan saati sorar.
  es: Fiil «cuándo» ardından hemen gelir; müze sona kalır. "Saat kaçta" için "¿a qué hora abre?" diye sorun.
  de: Fiil, «wann» ardından ikinci sırayı alır. Konuşmada "wann macht das Museum auf?" da duyulur.
  fr: «Quand» ardından isim özne, fiilini izleyebilir. «Musée», «-ée» ile bitse de erildir.
  it: Özne sona gider; «quando» fiilinin yanında kalır. "Saat kaçta" için "a che ora apre?" diye sorun.
  pt: Brezilyalılar «quando» ardından bile özneyi fiilin önünde tutar. "Saat kaçta" için "que horas" ile başlayın.
  ja: '«何時に», "kaçta" demektir ve yanıtın geleceği yerde durur. Sanat müzesinin ayrı bir adı vardır: "bijutsukan".'
wait-until-back:
  from: ee79b6
  labels: beklemek | -e kadar | ben | geri dönmek
  keywords: dönünceye kadar, burada kal, gelene kadar, dur, ayrılma
  glosses: that = ki | en/Wait = bekle | es/Espera = bekle | de/Warte = bekle | fr/Attends = bekle | it/Aspetta = bekle | pt/Espera = bekle
  en: Dönüş ileride olsa da «until» ardından fiil geniş zamanda kalır. Konuşurken «until» çoğu kez "till" diye kısalır.
  tr: Yan cümle, İngilizce cümledekinin tersine başa gelir ve «-ene kadar» ile biter. Bu biçim kişi göstermediği için «ben» söylenir.
  es: «Hasta» cümlecikten önce «que» ister. Dönüş henüz olmadığı için «vuelva» dilek kipindedir. Kimin döneceği belli değilse "yo" ekleyin.
  de: «Bis» bağlacı, fiili yan cümlenin sonuna yollar; orada «zurück-» ile «-komme» bitişik kalır. Virgül zorunludur.
  fr: «Attends» ardından yalın «que», "-e kadar" işini görür ve dilek kipi ister. Tam biçimi "jusqu'à ce que" daha ağırdır.
  it: Bu «non» hiçbir şeyi olumsuz yapmaz. «Finché», "-dikçe" de olabilir; «non» onu açıkça "-ene kadar" yapar.
  pt: «Até», kendi öznesi «eu» olan «voltar» mastarını alır. Ayrıca bir bağlaç gerekmez; Türkçede de böyledir.
  ja: «まで», "kadar" gibi fiili izler; bütün yan cümle ricadan önce gelir. «待ってて», "bekleyedur" demektir.
come-if-time:
  from: ade5cf
  labels: ben (gelen) | gelmek | -se | ben (vakti olan) | sahip olmak | vakit
  keywords: belki, davet, zamanım olursa, fırsat bulursam, duruma bağlı
  glosses: I-have = sahibim | future = geniş-zaman | there-is = var
  en: Yalnızca temel cümle "will" alır. «If» ardından geniş zamandaki «have» burada geleceği anlatır.
  tr: '"Eğer" bağlacının yerinde «-sa» vardır ve koşul başa gelir. İngilizce "sahipsem" der; Türkçede özne vakittir.'
  es: «Si» burada gelecek zaman değil, şimdiki zaman alır. İspanyolcada dinleyenin yanına "gidilir"; «iré» bundandır.
  de: «Wenn», «habe» fiilini yan cümlenin sonuna yollar. "-ince" anlamına da gelebilir; "falls" ise yalnızca "eğer"dir.
  fr: '«Viendrai» gelecek zamandır; ama «si» ile kurulan koşul şimdiki zamanda kalır: "j''aurai" değil, «j''ai».'
  it: 'Konuşurken «se» kelimesinin iki yanında da çoğu kez şimdiki zaman kullanılır. İkisi de gelecek zaman olabilir: "verrò se avrò tempo".'
  pt: '«Se», olabilecek şeyler için dilek kipinin gelecek zamanını alır: «tiver». Dinleyenin yanına "gidilir"; «vou» bundandır.'
  ja: '«-たら», "-sa" demektir ve koşul başa gelir. Türkçenin tersine dinleyenin yanına "gidilir": «行く».'
