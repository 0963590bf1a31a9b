miss-you:
  from: 52fc0f
  labels: ben | özlemek | seni
  keywords: hasret, özlem, özlüyorum, ayrılık, uzakta
  glosses: 'fr/Tu = sen | it/manchi = eksiksin : eksik-olmak + sen'
  en: Türkçedeki gibi özleyen özne, özlenen nesnedir. Ama «miss» geçmiş zamanda değil, geniş zamandadır.
  tr: Buradaki öteki dillerin tersine Türkçe, yerleşmiş bir duyguyu geçmiş zamanla söyler. "Ben", sondaki «-m» ekidir.
  es: Nesne «te» (seni) fiilden önce gelir. İspanya'da "te echo de menos" dendiğini duyarsınız.
  de: Türkçedeki gibi özleyen öznedir. Aynı ölçüde yaygın olan "du fehlst mir" ise rolleri Fransızcadaki gibi değiştirir.
  fr: 'Roller terstir: özlenen kişi öznedir, "sen bana eksiksin" denir. "Je te manque" ise "beni özlüyorsun" demektir.'
  it: Özne, özlenen kişidir; bu yüzden «manchi» kelimesinin eki "ben" değil, "sen" demektir.
  pt: '"Eksikliğini hissediyorum" denir. Anlam «sinto» ile «falta» kelimelerine dağılır; "senin" ikisinin arasındadır.'
  ja: Japonca "görüşmek istiyorum" der ve iki kişiyi de bağlama bırakır.
love-you:
  from: 38884b
  labels: ben | sevmek | seni
  keywords: aşk, sevgi, sevgili, romantik, aşkım, ilanıaşk
  en: Aynı üç kelime sevgiliye de anne babaya da yakın arkadaşa da söylenir. «Love», "sevmek" gibi pizza için bile kullanılır.
  tr: 'Sıra İngilizcenin tersidir: «seni» başta, "ben" («-um») sonda. Sevgi, süren eylemlerin eki «-iyor-» ile söylenir.'
  es: «Te amo» derin bir aşkı anlatır. "Te quiero" daha hafiftir, arkadaşlara da söylenir; İspanya'da çiftler çoğunlukla bunu kullanır.
  de: Bu söz daha çok sevgiliye saklanır. Aileye ve arkadaşlara genellikle "ich hab dich lieb" denir.
  fr: 'Nesne «t''» (seni) fiilden önce gelir. "Bien" eklerseniz anlam zayıflar: senden hoşlanıyorum.'
  it: «Ti amo» romantiktir. İtalyanlar aileye ve arkadaşlara "ti voglio bene" (iyiliğini istiyorum) der.
  pt: 'Brezilyalılar "você" dedikleri kişiye de «te» der. Portekiz''de zamir fiilden sonra gelir: "amo-te".'
  ja: İki kişi de anılmaz. Bu ağır bir sözdür ve az söylenir; çiftler daha çok "daisuki" (çok hoşlanıyorum) der.
very-happy:
  from: 784304
  labels: ben | olmak | çok | mutlu
  keywords: sevinç, sevindim, memnun, neşeli, mutluluk
  en: «Happy» hem bir anlık sevinci hem de mutlu bir hayatı anlatır.
  tr: Buradaki Avrupa dillerinde ayrı bir "olmak" fiili kullanılır. Türkçede «-yum» eki doğrudan sıfata gelir.
  es: «Estoy» şu anki ruh hâlinizi bildirir. "Soy muy feliz" ise hayatta mutlu olduğunuzu söyler.
  de: «Glücklich» derin bir mutluluktur. İyi bir haber için Almanlar "ich freue mich sehr" (çok sevindim) der.
  fr: «Heureuse», konuşanın kadın olduğunu gösterir. Erkekler "heureux" der.
  it: '«Felice» kadın için de erkek için de aynıdır. «Molto» yerine bir ek de gelebilir: "felicissima", erkek için "felicissimo".'
  pt: «Estou», ruh hâlleri için kullanılan "olmak" fiilidir. Brezilya'da gündelik konuşmada "tô" diye kısalır.
  ja: «嬉しい» bir anlık sevinçtir ve fiil istemez. Kalıcı mutluluğa "shiawase" denir.
dont-worry:
  from: a0ad0b
  labels: -me (olumsuzluk) | endişelenmek
  keywords: endişelenme, kaygı, dert etme, sakin ol, sorun yok, takma kafana
  glosses: tr:do = etmek | en/Don't = -me | en/worry = endişelen | es/preocupes = endişelendir | fr/inquiète = endişelendir | pt/preocupe = endişelendir | de/Mach = yap
  en: Olumsuz emir «don't» ile başlar; ardından yalın fiil gelir.
  tr: «Merak» hem kaygı hem öğrenme isteğidir; İngilizce bunları ayırır. «Et-» onu fiil yapar, olumsuzluk («-me») en sona gelir.
  es: 'Olumsuz emir dilek kipiyle kurulur: «preocupes». «Te» olmasa fiil, başkasını endişelendirmek olurdu.'
  de: Kaygıyı insan kendine "yapar"; "kendine dert etme" demeye benzer. Çoğu kez "keine Sorge" diye kısaltılır.
  fr: Arkadaşlar çoğu kez hem «ne» hem «pas» kelimesini atar. Geriye kalan "t'inquiète" yine "merak etme" demektir.
  it: Arkadaşa "yapma" demek için «non» ile mastar kullanılır. "Non preoccuparti" de aynı ölçüde doğrudur.
  pt: «Se», "você" ile kullanılan "kendini" zamiridir. Portekiz'de arkadaşa "não te preocupes" denir.
  ja: «-ないで» eki, "-me" gibi bir şeyin yapılmamasını ister. Kibarlaştırmak için "kudasai" ekleyin.
why-sad:
  from: ef6b45
  labels: neden | olmak | sen | üzgün
  keywords: mutsuz, moralsiz, neyin var, niye, üzülmek
  glosses: are = -sin
  en: «Why» kelimesinden sonra «are» fiili öznenin önüne geçer.
  tr: «Neden», "ne" ile "-den" ekinden oluşur. İngilizce ve Almancadaki özne ile fiilin yerini «-sün» eki tutar.
  es: '"Neden", iki kelimeyle ve vurgu işaretiyle yazılır: «por qué». Bitişik ve vurgu işaretsiz yazılan "porque", "çünkü" demektir.'
  de: Fiil ikinci sırada, «warum» kelimesinin hemen ardındadır. "Wieso" da aynı ölçüde yaygın bir "neden"dir.
  fr: 'Arkadaşlar «pourquoi» ardından düz cümle sırasını korur. Özenli dilde sıra ters çevrilir: "es-tu".'
  it: «Perché» hem "neden" hem "çünkü" demektir; yanıt da aynı kelimeyle başlayabilir.
  pt: Brezilya'da soruda «por que» ayrı, yanıtta "porque" (çünkü) bitişik yazılır.
  ja: «悲しい» tek başına yüklem olur. Sondaki «の», soruyu yumuşak bir açıklama isteğine çevirir.
afraid-of-dogs:
  from: 2ae56c
  labels: ben | olmak | korkan | -den | köpekler
  keywords: korku, korkuyorum, fobi, ürkmek, hayvan
  glosses: have = sahip | I-have = sahibim | tr:fear = korkmak
  en: Artikelsiz çoğul, genel olarak köpekler demektir. "The dogs" belli köpekler olurdu.
  tr: Almanca, Fransızca ve İtalyancada korkuya "sahip olunur"; Türkçede bir fiil vardır ve «-den» ister. «-ar-» eki kalıcı bir özelliği gösterir.
  es: Kelimesi kelimesine "köpeklere korkum var" denir; «les» (onlara) köpekleri önceden gösterir. "Me dan miedo los perros" da yaygındır.
  de: Bir şeyin "önünde" («vor») korkunuz olur. «Angst» burada sıradan korkudur.
  fr: Korku, sahip olunan bir şeydir. Genel olarak köpekler de artikel ister; «des», "de" ile "les" kelimelerinin kaynaşmasıdır.
  it: Bütün köpekler kastedilse de artikel kullanılır. «Dei», "di" ile "i" artikelinin kaynaşmasıdır.
  pt: Brezilyalılar "köpekten korkarım" der gibi, türü yalın tekille anar. Portekiz'de «cachorro» yavru köpektir; köpeklere "cães" denir.
  ja: Özne köpeklerdir ve korkunçturlar. «怖い» hem "korkunç" hem "korkuyorum" demektir.
proud-of-you:
  from: 355ba4
  labels: ben | olmak | gururlu | ile | sen
  keywords: aferin, tebrik, övgü, iftihar, kıvanç, helal olsun
  glosses: on = üzerine | en/of = -den | es/de = -den | fr/de = -den | it/di = -den | pt/de = -den
  en: «Proud» sıfatı "ile" değil, «of» ister. İsimle kurulan "take pride in" kalıbında ise "in" kullanılır.
  tr: Türkçede biri "ile" gurur duyulur («-le»); buradaki Avrupa dilleri başka edatlar seçer. «Duy-» hem işitmek hem hissetmektir.
  es: «De» ardından "tú" (sen), «ti» olur ve vurgu işareti almaz. Kadınlar "orgullosa" der.
  de: Almancada birinin "üzerine" gurur duyulur; «auf» burada belirtme durumundaki «dich» zamirini alır.
  fr: «Fier» kelimesindeki r okunur; bu yüzden kadınların "fière" biçimi de aynı duyulur. «De» ardından "tu", «toi» olur.
  it: «Fiero» gururlu demektir ve "ile" değil, «di» ister. Kadınlar "fiera" der.
  pt: Kadınlar "orgulhosa" der. "Tenho orgulho de você" (senden gururum var) sözünü ise herkes söyleyebilir.
  ja: Karşınızdakini gururunuz olarak düşünürsünüz. Bu ağırbaşlı bir sözdür; gündelik övgü "yoku ganbatta ne" (çok emek verdin) olur.
angry-with-me:
  from: c551cd
  labels: olmak | sen | kızgın | -e (birine) | ben
  keywords: küs müsün, darıldın mı, sinirli, öfke, kavga, kızdın mı
  glosses: 'are = -sin | me = ben | on = üzerine | at = -e | en/with = ile | it/con = ile | es/conmigo = benimle : ile + ben | pt/comigo = benimle : ile + ben'
  en: «With» burada birlikteliği değil, öfkenin hedefini gösterir. Amerikalılar çoğu kez "mad at me" der.
  tr: 'İspanyolca, İtalyanca ve Portekizcede biri "ile" kızgın olunur; Türkçede öfke birine yönelir: «bana». «Kızgın» aynı zamanda çok ısınmış demektir.'
  es: '"Benimle" tek kelimedir: «conmigo». Erkeğe "enojado" diye sorun. İspanya''da "enfadada" yeğlenir.'
  de: Gündelik Almancada kızgın kişi «sauer», yani ekşidir. "Wütend" ise öfkeden deliye dönmüş demektir.
  fr: Öfke birine «contre» (karşı) duyulur. "Avec" ile söylenirse küs olduğunuz anlaşılabilir. Erkek için "fâché" yazılır.
  it: «Arrabbiata», acı makarna sosunun da adıdır. Erkeğe "arrabbiato" diye sorun.
  pt: Brezilya'da «brava» genellikle "cesur" değil, "kızgın" demektir. Erkek için "bravo" denir. Portekiz'de "zangada" kullanılır.
  ja: Kızmak bir fiildir; «-てる» öfkenin henüz geçmediğini gösterir. Soruyu yükselen ses yapar.
too-tired:
  from: a0d9ff
  labels: ben | olmak | fazla (aşırı) | yorgun | için | dışarı çıkmak
  keywords: bitkin, hâlim yok, uykum var, evde kalmak, yoruldum
  en: «Too» ile «to», hiçbir olumsuz kelime olmadan çıkmayacağınızı anlatır. Vurgulu söylenince ikisi aynı duyulur.
  tr: Buradaki Avrupa dilleri "çıkmak için fazla yorgunum" der ve olumsuzluk kullanmaz. Türkçe çıkamayacağını «-ama-» ile açıkça söyler.
  es: «Para» önünde düz «muy» (çok), daha uzun "demasiado" gibi "fazla" diye anlaşılabilir. Kadınlar "cansada" der.
  de: «Zum» ardından fiil isme dönüşür; «Ausgehen» bu yüzden büyük harfle başlar. Eğlenmeye çıkmak demektir.
  fr: «Trop» (fazla), «pour» (için) ile birlikte yapamayacağınız şeyi bildirir. Kadınlar "fatiguée" yazar.
  it: «Uscire» tek başına "dışarı çıkmak" demektir. Kadınlar "stanca" der ama «troppo» değişmez.
  pt: «Demais» (fazla) sıfattan sonra gelir. Kadınlar "cansada" der.
  ja: '«-すぎて», "yorulmak" fiiline aşırılık katar. Sonuç ardından, Türkçedeki gibi olumsuz fiille açıkça söylenir: çıkamam.'
feel-lonely:
  from: ec5c84
  labels: bazen | ben | hissetmek | yalnız
  keywords: yalnızlık, kimsesiz, tek başına, gurbet, sıla hasreti
  en: İngilizce, duyguyu anlatan «lonely» ile tek başına olmayı anlatan "alone" kelimelerini ayırır. Türkçede ikisi de "yalnız"dır.
  tr: «Yalnız», İngilizcenin üç ayrı kelimeyle söylediği duyguyu, durumu ve "sadece" anlamını karşılar. «Kendimi» kelimesinin karşılığı Almanca ve İspanyolcada da söylenir.
  es: «Sola» hem "tek başına" hem "yalnız" demektir; burada duyguyu anlattığını «me siento» gösterir. Erkekler "solo" der.
  de: «Manchmal» ilk sırayı alınca ardından fiil gelmelidir; bu yüzden «ich» fiilin arkasına geçer.
  fr: Türkçedeki gibi "kendini" hissedersiniz; «me» olmazsa «sens» çoğu kez kokuyu anlatır. Erkekler "seul" yazar.
  it: «Sento» tek başına çoğu kez "duyuyorum" demektir. «Mi» ile kendinizi nasıl hissettiğinizi anlatır. Erkekler "solo" der.
  pt: «Sozinha», "só" (yalnız) kelimesinin küçültme eki almış biçimidir. Erkekler "sozinho" der.
  ja: '"Hissetmek" yerine «なる» (olmak) kullanılır. «々» işareti önceki karakteri yineler; sonuç tıpkı "zaman zaman" gibidir.'
make-me-laugh:
  from: 6a6207
  labels: sen | -tirmek | beni | gülmek
  keywords: komik, espri, şaka, mizah, kahkaha
  glosses: ja/笑わせて = güldürüp
  en: '"-dür-" ekinin işini «make» fiili görür. Ardından gelen fiil, "you want me to laugh" cümlesinin tersine, "to" almaz.'
  tr: Buradaki Avrupa dilleri "güldürmek" için birden çok kelime kullanır. Türkçede «gül-» köküne «-dür-» eklemek yeter.
  es: Gülen kişi «me» (beni) olduğu hâlde iki fiilin de önünde durur. «Reír» iki hecelidir.
  de: Almancada biri sizi "gülmeye getirir". «Lachen» isim olarak kullanılan bir fiildir; bu yüzden büyük harfle başlar.
  fr: «Fais» ile «rire», "güldürmek" gibi tek fiil sayılır; bu yüzden «me» aralarına giremez.
  it: «Fai» ile mastar, ettirgen ekin işini görür. Soğuk bir sesle söylenirse "gülünçsün" anlamına da gelir.
  pt: Brezilya'da «me», «faz» fiilinden önce gelir. Portekiz'de arkadaşa "fazes-me rir" denir.
  ja: «-せて», "-dür-" gibi ettirgen ekidir; «くれる» bunu konuşana yapılmış bir iyilik sayar. «いつも» (hep) olmasa alaycı duyulabilir.
trust-you:
  from: 7d7544
  labels: ben | güvenmek | sana
  keywords: inanmak, itimat, güven, bel bağlamak
  glosses: es/ti = sen | it/te = sen | pt/você = sen | fr/confiance = güven
  en: «Trust» kişiyi edatsız, doğrudan alır. Bir durum bildirdiği için "I am trusting" pek denmez.
  tr: 'Güven, Almancadaki gibi birine yönelir: «sana». Türkçede «güven-» hem fiil hem isimdir.'
  es: Kelimesi kelimesine "sende güveniyorum" denir; «en» (-de) atılamaz. «Confío» kelimesinde vurgu í üzerindedir.
  de: '"Vertrauen", Türkçedeki gibi yönelme durumu ister: "dich" (seni) değil, «dir» (sana).'
  fr: Kelimesi kelimesine "sana güven yapıyorum" denir. "Confier" fiili ise bir eşyayı ya da sırrı emanet etmektir.
  it: «Mi» fiilin bir parçasıdır; kendinize güvendiğinizi söylemez. Güvenilen kişi «di» ardından gelir.
  pt: Fiil «em» (-de) edatını ister. Portekiz'de arkadaşa "confio em ti" denir.
  ja: İnanmak da güvenmek de aynı fiille söylenir. Sondaki «よ», bu güvenceyi dinleyene yöneltir.
little-nervous:
  from: 174b7f
  labels: ben | olmak | biraz | gergin
  keywords: heyecanlıyım, endişeli, stresli, tedirgin, kaygı
  en: «A little» tek bir zarf gibi "biraz" demektir. Burada küçüklükle ilgisi yoktur.
  tr: 'Buradaki Avrupa dilleri "sinir" kökünü kullanır; Türkçe ise Japonca gibi gerilmekten söz eder: «gerginim». Tatlı telaşa "heyecan" denir.'
  es: «Estoy» yerine "soy" deseniz yapı olarak gergin biri olurdunuz. Kadınlar "nerviosa" der.
  de: «Etwas» genellikle "bir şey" demektir; sıfattan önce "biraz" anlamına gelebilir.
  fr: «Un» kelimesini atmayın; tek başına «peu», "pek değil" demektir. Kadınlar "nerveuse" der.
  it: «Po'», "poco" kelimesinin kısaltılmışıdır. «Nervoso», "sinirli" anlamına da gelebilir. Kadınlar "nervosa" der.
  pt: Brezilya'da «nervoso» hem "tedirgin" hem "sinirli" olabilir. Kadınlar "nervosa" der.
  ja: Japonca, «緊張» (gerginlik) isminden yapılmış bir fiil kullanır. «-ています», şu anda bu durumda olduğunuzu gösterir.
hate-waiting:
  from: d359e3
  labels: ben | nefret etmek | beklemek
  keywords: sabırsız, kuyruk, sıra, gecikme, hiç sevmem
  glosses: do = etmek | waiting = bekleme | to = -mek
  en: «-ing» eki, "-me" gibi, fiilin nesne olmasını sağlar. "I hate to wait" de hemen hemen aynı anlamdadır.
  tr: 'İngilizcede nefret edilen şey düz nesnedir. Türkçede ayrılma eki alır; bu ek mastara bile gelir: «beklemekten».'
  es: Nefret edilen iş mastarla söylenir; "esperando" denmez. «Esperar», "ummak" anlamına da gelir.
  de: Nefret edilen iş sonda, «zu warten» ile söylenir; o gelene kadar nesnenin yerini «es» tutar.
  fr: «Déteste», nefret etmenin gündelik karşılığıdır. «Attendre» (beklemek) ardından edatsız ve eksiz gelir.
  it: Mastar, araya bir şey girmeden gelir. «Odio» isim olarak da "nefret" demektir.
  pt: 'Fiil "odiar"dır; ama vurgu gövdeye düşünce bir e kazanır: «odeio».'
  ja: «の», "-me" eki gibi "beklemek" fiilini isim yapar. «大嫌い» sıfattır; bu yüzden beklemek nesne değil, öznedir.
fell-in-love:
  from: b1b97f
  labels: ben | düşmek (aşka) | âşık | -e | o (kadın)
  keywords: aşk, sevdalanmak, vurulmak, tutulmak, kız arkadaş
  glosses: her = o | en:in = içine | ja:her = o | ja:into = -e | en/with = ile
  en: Aşk, içine düşülen bir yerdir. «With» (ile), karşı tarafın da aynı şeyi hissettiği anlamına gelmez.
  tr: Türkçede âşık olunan kişi "-e" ekini alır; İngilizce "with" (ile) der. «Ona», İngilizcedeki "her" zamirinin tersine kadını da erkeği de gösterebilir.
  es: Bütün işi, "amor" (aşk) kelimesinden türeyen dönüşlü bir fiil görür. Kişi "con" ile değil, «de» ile bağlanır.
  de: Âşık olunan kişi, aslında "içine" demek olan «in» ile söylenir. «Ver-» ön eki ile «mich», "lieben" (sevmek) fiilini âşık olmaya çevirir.
  fr: Kelimesi kelimesine "âşık düştüm" denir; «amoureux» bir sıfattır. Kadınlar "tombée amoureuse" der.
  it: «Mi» olmasa cümle "ona âşığım" olurdu. Kadınlar "innamorata" der.
  pt: Fiil, "paixão" (tutku) kelimesinden türer; bizdeki "tutulmak" fiilini andırır. Âşık olunan kişi «por» ardından gelir.
  ja: Gündelik söyleyiş "ondan hoşlanır oldum" gibidir. "Koi ni ochita" (aşka düştüm) daha çok şarkılarda ve romanlarda geçer.
not-your-fault:
  from: dffd0c
  labels: o | olmak | değil | senin | suç
  keywords: kabahat, hata, suçluluk, teselli, kendini suçlama
  glosses: not = değil
  en: «Not», "olmak" fiilini doğrudan izler; "do" gerekmez. Öteki kısaltma "it isn't" biçimidir.
  tr: '"Senin" iki kez söylenir: «senin» kelimesiyle ve «-un» ekiyle. İngilizce "fault" kelimesinin tersine "suç", yasa dışı eylemin de adıdır.'
  es: «Culpa» kabahattir; "falta" ise eksiklik ya da faul demektir. İspanya'da daha çok "no es culpa tuya" denir.
  de: «Schuld» tek kelimede kabahat, suçluluk ve borç demektir. Çoğulu "Schulden", para borcudur.
  fr: Konuşurken bu, "c'est pas ta faute" diye kısalır. Birçok kişi "de ta faute" da der.
  it: Bu kalıpta «tua» (senin) isimden sonra gelir ve her zamanki artikel düşer.
  pt: Kiminle konuşursanız konuşun, «sua» dişil «culpa» kelimesine uyar. "A culpa não é sua" da yaygındır.
  ja: «せい», Türkçedeki "yüzünden" gibi, kötü bir sonucun sebebini gösterir. İyi bir şey için "okage" (sayesinde) kullanılır.
cannot-believe:
  from: 739215
  labels: ben | -ebilmek | -me (olumsuzluk) | inanmak | ona
  keywords: inanılmaz, yok artık, şok, şaşkınlık, olamaz
  glosses: en/can't = -emez | ja/信じられない = inanamaz
  en: «Can't», "cannot" kelimesinin kısasıdır. Bu tepki iyi habere de kötü habere de uyar.
  tr: İngilizcenin beş anlamı dört kelimeye dağıttığı cümle, Türkçede tek kelimedir. Yeterliği yalnızca «-a-» ünlüsü taşır.
  es: '«Lo» iki fiilin önünde de durabilir, ikincisine de bitişebilir: "no puedo creerlo".'
  de: «Kann», «glauben» fiilini sona yollar; geri kalan her şey iki fiilin arasında durur.
  fr: Fransızca "ona inanmayı başaramıyorum" der. «Y», "ona" demektir ve «croire» fiilinden önce gelir.
  it: «Ci» burada "bize" değil, "ona" demektir. İtalyancada da Türkçedeki gibi "ona inanmak" denir.
  pt: Brezilyalılar kısaca "inanmıyorum" der; burada ne "-ebilmek" vardır ne de nesne.
  ja: 'Parçalar Türkçedeki gibi dizilir: «信じ-» (inan), «-られ-» (-ebil) ve «-ない» (-me). Çoğu kez öfkeyi de anlatır.'
need-hug:
  from: 60aed5
  labels: ben | ihtiyaç duymak | bir | sarılma
  keywords: kucaklamak, kucak, teselli, sarıl bana, şefkat
  glosses: 'have = sahip | I-have = sahibim | fr/besoin = ihtiyaç | it/bisogno = ihtiyaç | tr/ihtiyacım = ihtiyacım : ihtiyaç + benim'
  en: «Hug» hem isim hem fiildir; burada isim olduğunu «a» gösterir.
  tr: Buradaki Avrupa dilleri "bir sarılma" ister; Türkçe fiilden yaptığı ismi «sarılmaya» diye çeker ve ihtiyacın var olduğunu söyler.
  es: «Abrazo» içinde "brazo" (kol) vardır. Arkadaşlar mesajlarını da «un abrazo» diye bitirir.
  de: «Umarmung», "çevre" ve "kol" parçalarından oluşur. «-ung» ekiyle türeyen isimler dişildir; bu yüzden «eine» denir.
  fr: Türkçedeki gibi "ihtiyacım var" denir. «Câlin» selamlaşma değil, içten bir kucaklaşmadır.
  it: «Bisogno», "ihtiyaç" gibi bir isimdir; bu yüzden önüne «ho», ardına «di» ister.
  pt: İhtiyaç duyulan şey «de» ile bağlanır. «Preciso» sıfat olarak "kesin" anlamına da gelir.
  ja: Bu fiil biçiminden sonra «ほしい», "yapmanı istiyorum" demektir. «ハグ» İngilizceden alınmıştır.
all-will-be-fine:
  from: a602ee
  labels: her şey | olmak | iyi (yolunda)
  keywords: düzelecek, yoluna girecek, teselli, geçecek, umut
  en: 'Gelecek zaman ekle değil, yardımcı bir kelimeyle kurulur: «will». «Fine» burada "mükemmel" değil, "yolunda" demektir.'
  tr: İngilizce geleceği ayrı bir kelimeyle kurar; Türkçede «ol-» köküne «-acak» gelir. İngilizcede tek kelime olan «her şey» ise ayrı yazılır.
  es: Gelecek zamanı «va a» (-meye gidiyor) kurar. İspanya'da "todo irá bien" (her şey iyi gidecek) yeğlenir.
  de: «Wird», "olur, hâline gelir" demektir. Zaten ileriye baktığı için gelecek zaman gerekmez.
  fr: Fransızcada işler iyi "gider". «Ira», hiç benzemese de "aller" (gitmek) fiilinin gelecek zamanıdır.
  it: Önce fiil, sonra öznesi «tutto» gelir. İtalyanca işlerin iyi "gideceğini" söyler.
  pt: «Ficar» bir duruma gelmektir; «vai» onu geleceğe taşır. Özne «tudo» ikisinden de sonra gelir.
  ja: Japoncada ayrı bir gelecek zaman çekimi yoktur; tahmini yalın «いく» (gider) yapar. «よ» güvence katar.
thinking-of-you:
  from: c49f20
  labels: ben | düşünmek | hakkında | sen
  keywords: aklımdasın, aklımdan çıkmıyorsun, destek, özlem, yanındayım
  glosses: de/an = -e | it/Ti = seni
  en: «Of» ile bu söz, sevgi ya da destek bildiren bir kalıptır. "About" daha uzun bir düşünmeyi sezdirir.
  tr: İngilizce, Almanca ve Fransızca burada "düşünmek" fiilinden sonra edat kullanır. Türkçede «seni» doğrudan nesnedir.
  es: «En» (-de) gerekir; kelimesi kelimesine "sende düşünüyorum" denir. "Pensar de" ise biri hakkında görüş sahibi olmaktır.
  de: Düşünceler «an» edatıyla birine yönelir. Tek şimdiki zaman hem "düşünürüm" hem "düşünüyorum" demektir.
  fr: 'Bu fiilde kişi arkada kalır: «à toi». "Te" biçiminde fiilin önüne geçemez.'
  it: 'İtalyanca da Türkçe gibi edatsız "seni düşünüyorum" diyebilir: «ti». "Sto pensando a te" kişiyi daha çok vurgular.'
  pt: '«Em» (-de) gerekir; kelimesi kelimesine "sende düşünüyorum" denir. Portekiz''de süren eylem başka türlü kurulur: "estou a pensar em ti".'
  ja: Kişinin kendisi değil, "ona dair şeyler" düşünülür. Düşüncenin ya da duygunun yöneldiği kişiden sonra çoğu kez «のこと» gelir.
movie-made-cry:
  from: 31e04e
  labels: artikel | film | -tirmek | beni | ağlamak
  keywords: sinema, gözyaşı, acıklı, duygusal, dokunaklı
  glosses: en:made = yaptı | es:made = yaptı | pt:made = yaptı | ja/に = tarafından
  en: Ettirgenliği de geçmişi de «made» gösterir; «cry» yalın kalır. İngilizler «movie» yerine genellikle "film" der.
  tr: Buradaki Avrupa dillerinde ayrı bir fiil kullanılırken Türkçede «ağla-» köküne tek bir «-t-» eklemek yeter. Ardındaki «-tı» geçmiş zamandır.
  es: «Hizo», "hacer" (yapmak) fiilinin düzensiz geçmiş biçimidir. Arkadaşlar «película» yerine çoğu kez "peli" der.
  de: Kelimesi kelimesine "film beni ağlamaya getirdi" denir. «Weinen» isim olarak kullanılan bir fiildir; bu yüzden büyük harfle başlar.
  fr: «Fait», mastardan önce hiçbir zaman uyum eki almaz; kadınlar da aynı biçimde yazar.
  it: Üç fiil art arda gelir; «mi» hepsinin önündedir. «Ha fatto» gündelik geçmiş zamandır.
  pt: «Fez» (yaptı) ile "fiz" (yaptım) arasında tek ünlü fark vardır. Portekiz'de "fez-me chorar" denir.
  ja: Japonca, cansız bir şeyi insana etki eden özne yapmaktan çoğu kez kaçınır; burada "o film tarafından ağlatıldım" der.
kids-bored:
  from: ab8875
  labels: artikel | çocuklar | olmak | sıkılmış
  keywords: can sıkıntısı, canı sıkılmak, sıkıcı, yapacak bir şey yok, huzursuz
  en: «Bored» çocukların ne hissettiğini anlatır. "Boring" deseniz çocukların kendisi sıkıcı olurdu.
  tr: İngilizce ve İspanyolcada yüklem çoğul özneye uyar; Türkçede «-lar» yettiği için «sıkıldı» tekil kalabilir. Şimdiki durum geçmiş zamanla söylenir.
  es: Anlamı fiil belirler. «Están» ile çocuklar sıkılmıştır, "son" ile ise sıkıcıdır.
  de: '"Çocuklara sıkıcı geliyor" denir; bu yüzden «ist» tekildir. "Die Kinder sind langweilig" çocukların sıkıcı olduğunu söyler.'
  fr: Çocuklar "kendilerini sıkar". Çoğul eki «-ent» okunmaz.
  it: 'Sıkılmak burada dönüşlü bir fiildir: «si annoiano». "Si", "sıkılmak" fiilindeki "-ıl" ekinin işini görür.'
  pt: Hepsi erkek olsa bile «crianças» dişildir; bu yüzden «as» ile «entediadas» da dişildir.
  ja: «-たち», insanlar için "-lar" ekine benzer. «退屈» can sıkıntısıdır; «-してる» şu anda o durumda olduklarını söyler.
changed-mind:
  from: 7f76b1
  labels: ben | değiştirmek | benim | fikir
  keywords: vazgeçtim, karar, caymak, yeniden düşünmek, iptal
  glosses: en:changed = değiştirdi | ja:changed = değişti
  en: «Mind» (zihin) burada kararınız ya da görüşünüzdür. Deyim, «my» gibi bir iyelik kelimesi ister; "the" ile kullanılmaz.
  tr: Birkaç dil burada "benim" demez; Türkçe bunu «-im-» ile söyler, "fikir" de ikinci ünlüsünü yitirir. En sondaki «-m», "ben"dir.
  es: «De» ile yalın isim, birini bırakıp ötekine geçmeyi anlatır; "benim" denmez. Tren ve iş de böyle değiştirilir.
  de: «Meinung» görüş demektir; «meine» ile benzerliği görünüştedir. Plan değişince "ich habe es mir anders überlegt" de sık söylenir.
  fr: İyelik kullanılmaz; "görüş değiştirdim" demeye benzer. «Avis» burada öğüt değil, görüştür; öğüde "conseil" denir.
  it: İtalyanca kısaca "fikir değiştirdim" der; ne artikel vardır ne iyelik.
  pt: Fikir «de» ile değiştirilir; taşınmak da "mudar de casa" olur. Bu kalıpta "benim" için yer yoktur.
  ja: Bu kalıpta fikrinizi siz değiştirmezsiniz, o kendiliğinden değişir. Özne, zihin ya da ruh hâli anlamındaki «気» kelimesidir.
dont-want-talk:
  from: 419a4a
  labels: ben | -me (olumsuzluk) | istemek | konuşmak
  keywords: anlatmak, tartışmak, beni yalnız bırak, canım istemiyor, moralim bozuk
  glosses: to = -mek | ja/話したくない = konuşmak-istemez
  en: Olumsuzluk «talk» fiiline değil, «want» fiiline gelir. "About it" eklerseniz yalnızca o konuyu reddetmiş olursunuz.
  tr: 'Sıra İngilizcenin tam tersidir: konuşmak, istemek, olumsuzluk, ben. Son üçü tek kelimededir: «istemiyorum».'
  es: «-ar» eki, "-mak" gibi mastarı gösterir. «Hablar» kelimesindeki h okunmaz.
  de: «Will», İngilizcedekinin tersine gelecek zaman bildirmez; burada "istiyorum" demektir. Sonraki fiil "zu" almaz.
  fr: «Ne» ile «pas» yalnızca «veux» fiilini sarar; mastar dışarıda kalır. "Je n'ai pas envie de parler" daha yumuşaktır.
  it: '«Non voglio» kesin bir rettir. "Non mi va di parlare" daha yumuşaktır: canım konuşmak istemiyor.'
  pt: «Conversar», karşılıklı konuşmanın gündelik fiilidir; hiç resmî değildir. "Falar" ise genel olarak konuşmaktır.
  ja: '"İstemek" burada bir ektir: "-tai". Olumsuzluk eki «-ない» gelebilsin diye «-たく-» olur.'
you-scared-me:
  from: 2c6a32
  labels: sen | korkutmak | beni
  keywords: ödüm koptu, irkilmek, ürkmek, korku, yüreğim ağzıma geldi
  glosses: en:scared = korkuttu | pt:scared = korkuttu
  en: '«Scared» burada geçmişteki bir eylemdir: korkuttun. "I''m scared" (korkuyorum) sözünde aynı kelime bir durumu anlatır.'
  tr: Türkçe «kork-» fiiline bir ek getirip «korkut-» yapar. Kimin korkuttuğunu ayrı bir zamir değil, sondaki «-n» söyler.
  es: «-aste» eki hem "sen"i hem geçmişi taşır. İspanya'da çoğu kez "me has asustado" denir.
  de: «Erschreckt» başkasını korkutmuş olmaktır. İrkilen kişi için "erschrocken" denir.
  fr: Gündelik dilde, kelimesi kelimesine "bana korku yaptın" denir. Tek kelimelik "effrayer" daha kitabidir.
  it: Bir saniye önceki korku, «hai» ile kurulan birleşik geçmişle söylenir. Kadınlar "spaventata" da diyebilir.
  pt: Fiil, "susto" (ani korku) kelimesinden gelir. Brezilyalılar kısaca "que susto!" diye de haykırır.
  ja: Japonca, "ödüm koptu" der gibi kendi tepkinizi bildirir; korkutanı anmaz.
can-you-forgive:
  from: 71a5c5
  labels: -ebilmek | sen | affetmek | beni
  keywords: özür, bağışlamak, af, barışmak, kusura bakma
  glosses: would = geniş-zaman | can-you = -ebilirsin
  en: «Can», karşınızdakinin gönlünün buna elverip elvermediğini sorar. «Forgive», "excuse" kelimesinden çok daha ağırdır.
  tr: «Affed-», "af" ile "etmek" fiilinden oluşur. Buradaki Avrupa dillerinde ayrı bir fiil olan yeterlik, ona «-ebil-» olarak eklenir.
  es: «-me» (beni) mastara bitişik yazılır. Küçük bir kusurdan sonra kısaca "¿me perdonas?" yeter.
  de: 'Affedilen kişi yönelme durumundadır: "mich" (beni) değil, «mir» (bana) denir. Düz nesne, işlenen kusur olurdu.'
  fr: Soruyu yalnızca yükselen ses belli eder. «Pardonner» gerçek bir bağışlamadır; geçerken söylenen "pardon"dan çok daha güçlüdür.
  it: '"Perdonare" fiili «-mi» alırken son ünlüsünü atar. Küçük şeyler için "scusare" kullanılır.'
  pt: Brezilya'da «me» iki fiilin arasında ayrı durur. «Perdoar» gerçek kırgınlıklar, "desculpar" küçük kusurlar içindir.
  ja: '"Affetme iyiliğini bana yapar mısın?" diye sorarsınız. «くれる», iyiliğin konuşana ya da yakınlarına yapıldığını gösterir.'
bad-mood:
  from: cbc225
  labels: o (erkek) | olmak | içinde | kötü | ruh hâli
  keywords: keyifsiz, huysuz, asabi, suratı asık, keyfi yok
  glosses: has = sahip
  en: Ruh hâli, bir yer gibi «in» (içinde) bulunulan bir şeydir ve «a» artikelini alır.
  tr: Buradaki Avrupa dillerinde özne kişidir; Türkçede moraldir ve makine gibi bozulur. Kişi yalnızca, cinsiyet göstermeyen «-i» ekindedir.
  es: «Humor» burada mizah değil, ruh hâlidir. "Malo" (kötü), eril isimden önce kısalıp «mal» olur.
  de: Almancada kötü bir ruh hâline "sahip olunur"; «Laune» burada artikel almaz.
  fr: «Humeur» ruh hâli, "humour" mizahtır. Kelime dişil olduğu için, bir erkekten söz edilse de «mauvaise» dişildir.
  it: Kelimesi kelimesine "kötü ruh hâlindendir" denir. «Cattivo», «umore» kelimesine uyar; bu yüzden kişinin cinsiyeti, Türkçedeki gibi belirsiz kalır.
  pt: «Mau» sıfat, "mal" zarftır. Brezilya'da aynı okundukları için ana dili Portekizce olanlar bile yanlış yazar.
  ja: '"Onun keyfi kötü" demeye benzer. «は» kişiyi, «が» ise onun anlatılan yanını gösterir.'
so-lucky:
  from: fabe0b
  labels: sen | olmak | çok | şanslı
  keywords: talih, kısmet, ballı, kıskandım, ne mutlu sana
  glosses: have = sahip | you-have = sahipsin
  en: Türkçedeki gibi şans, kişinin bir niteliğidir. Vurgulu «so», "very" kelimesinden daha sıcaktır.
  tr: Almanca, Fransızca ve İspanyolcada şansa "sahip olunur". Türkçe, Fransızcadan aldığı "şans" kelimesini «-lı-» ile sıfat, «-sın» ile cümle yapar.
  es: İspanyolca "ne şansın var!" diye haykırır. Çoğu kez kısaca «qué suerte» denir.
  de: «Glück» hem şans hem mutluluktur. Ona sahipseniz şanslısınız; "du bist glücklich" ise "mutlusun" demektir.
  fr: «Chance», bizdeki "şans" kelimesinin kaynağıdır ve ona sahip olunur. "Chanceux" (şanslı) daha çok Quebec'te duyulur.
  it: Vurguyu «proprio» (gerçekten) verir. «Fortunata» kadına, "fortunato" erkeğe söylenir.
  pt: Şans sahip olunan bir şeydir; bu yüzden «tanta» (o kadar çok) kullanılır ve dişil «sorte» kelimesine uyar.
  ja: Özne şanstır ve iyidir. İmrenen bir arkadaş kısaca "ii nā" diye iç de çekebilir.
regret-nothing:
  from: 9d3d82
  labels: ben | değil | pişman olmak | hiçbir şey
  keywords: pişmanlık, keşke, vicdan azabı, değdi, üzülmek
  glosses: of = -den | not = değil
  en: Standart İngilizcede burada tek olumsuz kelime yeter; bu yüzden «don't» yanına «anything» gelir. "I regret nothing" daha çarpıcıdır.
  tr: Buradaki Avrupa dilleri fiil kullanır; «pişman» ise sıfattır ve «değilim» ile olumsuz olur. "Hiçbir şey" de ayrıca olumsuz yüklem ister.
  es: «No» ile «nada» birbirini götürmez; Türkçede de böyledir. «Nada» fiilden sonra geliyorsa ikisi de gereklidir.
  de: «Nichts», olumsuzluğu da "hiçbir şey"i de taşır; fiil olumlu kalır. Sondaki s olmasa "değil" anlamına gelirdi.
  fr: «Rien», "pas" kelimesinin yerini alır; burada ikisi birlikte kullanılmaz. Bu sözü Édith Piaf ünlü etmiştir.
  it: «Mi pento» yaptığınız, "rimpiango" ise yitirdiğiniz ya da kaçırdığınız şey içindir. «Niente» yine de «non» ister.
  pt: «Não», Portekiz'de bile «me» zamirini fiilin önüne çeker. İkinci olumsuz «nada» olumsuzluğu bozmaz.
  ja: «何も», "ne" ile "bile" sözlerinden oluşur. "Hiçbir şey" gibi, olumsuz «-ません» ile birlikte kullanılır.
music-calms:
  from: b1baf4
  labels: müzik | sakinleştirmek | beni
  keywords: rahatlamak, huzur, şarkı, stres, dinlendirmek
  en: «Calms» ile «down» tek bir fiildir; «me» gibi bir zamir ikisinin arasına girmek zorundadır.
  tr: 'Türkçe fiili adım adım kurar: "sakin" sıfatı «-leş-» ile fiil olur, «-tir-» ile de başkasına yaptırılır.'
  es: Genel olarak müzik de «la» artikelini alır. «Calma» tek başına "sakinleştirir" demektir.
  de: «Beruhigt», "ruhig" (sakin) sıfatından türer. «Be-» ön eki onu birine yapılan bir işe çevirir.
  fr: «Apaise», "paix" (huzur) kelimesinden türer. Genel olarak müzik kastedilse de «la» gerekir.
  it: «La» ile hem genel olarak müzik hem de çalan parça anlaşılabilir. «Musica» kelimesinde vurgu ilk hecededir.
  pt: Brezilyalılar genel bir öznenin artikelini atabilir. «Música» aynı zamanda "şarkı" için kullanılan olağan kelimedir.
  ja: Müzik size etki eden özne olmaz. "Müzik dinleyince sakinleşirim" denir; «と» her seferinde doğan sonucu bağlar.
nobody-understands:
  from: 658452
  labels: hiç kimse | -me (olumsuzluk) | anlamak | beni
  keywords: hiç kimse, anlaşılmamak, yanlış anlaşılmak, yalnız, sitem
  glosses: ja/くれない = lütfetmez
  en: Olumsuzluğun tamamını «nobody» taşır; Türkçenin tersine fiil olumlu kalır. Tekil sayıldığı için fiil «-s» alır.
  tr: «Kimse» burada fiildeki «-mı-» ile "hiç kimse" olur. Buradaki Avrupa dillerinin çoğunda ise fiil olumlu kalır.
  es: '«Nadie» fiilden önceyse "no" gerekmez. Sona gelirse gerekir: "no me entiende nadie".'
  de: «Niemand», "jemand" (biri) kelimesinin olumsuzudur; fiil olumlu kalır. Konuşmada "keiner" de aynı ölçüde yaygındır.
  fr: «Personne», «ne» ile "hiç kimse" demektir ve "pas" almaz. Artikelle, "une personne" bir kişidir.
  it: 'Baştaki «nessuno» olumsuzluk için yeter. Sona gelirse "non" ister: "non mi capisce nessuno".'
  pt: «Ninguém», "alguém" (biri) kelimesinin olumsuz eşidir. Başa gelince fiil "não" almaz.
  ja: «誰も», "kimse" gibi olumsuz «-ない» ister. «くれ-», bu iyiliği size kimsenin yapmamasının kırgınlığını katar.
hope-she-comes:
  from: 314899
  labels: ben | ummak | ki | o (kadın) | gelmek
  keywords: inşallah, umut, dilerim, keşke gelse, ümit
  en: «Hope» ardından geniş zaman, Türkçedeki gibi geleceği gösterebilir. Bağlaç "that" (ki) genellikle atılır.
  tr: «Umarım» bağlaç istemeden cümleyi açar. «Gelir» ise, İngilizce ve Almancadaki zamirin tersine, beklenenin kadın mı erkek mi olduğunu söylemez.
  es: «Espero que» burada dilek kipi ister; bu yüzden "viene", «venga» olur. Kimin kastedildiği belli değilse "ella" ekleyin.
  de: Konuşurken "dass" (ki) çoğu kez atılır ama virgül kalır. «Kommt», «sie» zamirinin "onlar" değil "o" olduğunu gösterir.
  fr: Dilek bildiren birçok fiilin tersine «espère» burada dilek kipi almaz. «Viendra» düz gelecek zamandır.
  it: «Spero che», dilek kipindeki «venga» biçimini ister. Bu biçim ben, sen ve o için aynıdır; kuşku varsa "lei" ekleyin.
  pt: «Espero», "bekliyorum" anlamına da gelir. «Venha», bilinen değil dilenen şeyler için kullanılan dilek kipidir.
  ja: Burada "ummak" fiili kullanılmaz; "gelse iyi olur" denir. «な» bunu, biraz da kendi kendine söylenen bir dileğe çevirir.
so-sorry:
  from: e6fd85
  labels: ben | olmak | çok | üzgün
  keywords: özür dilerim, affet, kusura bakma, pardon, pişmanım
  glosses: does = yapar | ja/ごめん = özür | ja/ね = olur-mu
  en: Aynı sözle hem yaptığınız için özür dilersiniz hem de sizden kaynaklanmayan kötü bir habere üzüldüğünüzü söylersiniz.
  tr: «Üzgünüm» aslında bir duyguyu bildirir; İngilizce "sorry" gibi özür yerine de geçer. Açık af isteği "özür dilerim"dir.
  es: Kelimesi kelimesine "onu çok hissediyorum" demektir. «Lo», olan şeyin yerini tutar ve kalıptan atılmaz.
  de: Olan şey size "üzüntü verir"; bu yüzden özne «es», siz ise «mir» (bana) olursunuz.
  fr: «Désolée» gündelik "üzgünüm" sözüdür. Erkekler "désolé" yazar; okunuş aynıdır.
  it: Olan şey "hoşunuza gitmez". «Dispiace» üzüntü bildirir; sevmediğiniz şey için "non mi piace" denir.
  pt: «Sinto muito» (çok hissediyorum) gerçek üzüntü ya da başsağlığı içindir. Küçük bir kusur için "desculpa" yeter.
  ja: «ごめん» bir özür sözüdür; başkasının derdine üzülmeyi anlatmaz. «ね» onu yumuşatır. Tanımadığınız birine "sumimasen" deyin.
crying-because-happy:
  from: a1dbf5
  labels: ben (ağlayan) | ağlamak | çünkü | ben (mutlu) | olmak | mutlu
  keywords: sevinç gözyaşı, mutluluktan, duygulandım, gözlerim doldu, sebep
  glosses: crying = ağlamakta
  en: «Because», "çünkü" gibi, sebep bildiren yan cümleyi açar; ardından düz cümle sırası gelir. Bu yan cümle başa da alınabilir.
  tr: İngilizce ve Almancada sebep bildiren yan cümle burada sona gelir ve bir bağlaçla açılır. Türkçede başa gelir, isimleşir ve «için» ile kapanır.
  es: '«Porque» (çünkü) bitişik ve vurgu işaretsiz yazılır. "Neden" sorusu ise iki kelimedir: "por qué".'
  de: «Weil», «bin» fiilini yan cümlenin sonuna yollar; yan cümle virgülle ayrılır.
  fr: «Parce que» iki kelime yazılır ama tek kelime gibi çalışır; ardından sıra değişmez. Erkekler "heureux" der.
  it: «Perché» burada "çünkü" demektir; aynı kelime "neden" diye de sorar. Her fiil "ben"i kendi başına gösterir.
  pt: '«Porque», "çünkü" anlamındayken bitişik yazılır. Brezilya''da "neden" sorusu iki kelimedir: "por que".'
  ja: Sebep bildiren yan cümle, Türkçedeki gibi başa gelir ve «から» (için) ile kapanır. Sondaki «の», cümleyi bir açıklama olarak sunar.
