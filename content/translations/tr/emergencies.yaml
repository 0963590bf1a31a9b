help-me:
  from: 369b20
  labels: lütfen | yardım etmek | bana
  keywords: imdat, acil, kurtarın, tehlike, yetişin
  glosses: me = bana | you = siz | en/help = yardım-edin | de/helfen = yardım-edin | fr/Aidez = yardım-edin | it/aiuti = yardım-edin | pt/ajude = yardım-edin | ja/助けて = kurtarın
  en: Yalın fiil emirdir. Gerçek bir tehlikede kısaca «help» (imdat) diye bağırın.
  tr: 'Buradaki Avrupa dillerindeki tek fiil, Türkçede isimle yardımcı fiilden oluşur. Almancadaki gibi yardım birine yönelir: «bana».'
  es: «-me» emre bitişir. Çevredekilere "imdat" demek için "¡auxilio!" ya da "¡socorro!" diye bağırın.
  de: «Helfen», "mich" (beni) yerine, Türkçedeki gibi «mir» (bana) alır. "İmdat" karşılığı "Hilfe"dir.
  fr: Olumlu emirden sonra "me", «moi» olur ve kısa çizgiyi izler. Tehlikede "au secours" (imdat) diye bağırın.
  it: Kibar emirde «mi» başa gelir; arkadaşa "aiutami" dersiniz. "İmdat" karşılığı "aiuto"dur.
  pt: Brezilyalılar «me» zamirini emirden önce söyler; Portekiz'de "ajude-me" denir. Tehlikede "socorro" diye bağırın.
  ja: «助けて» kurtarılmayı ister ve "imdat" gibi tek başına bağırılabilir. Bir işe yardım için "tetsudatte" denir.
call-ambulance:
  from: 2f0f67
  labels: çağırmak | bir | ambulans
  keywords: 112, cankurtaran, acil, sağlık ekibi, yaralı
  glosses: you = siz | en/Call = çağırın | es/Llame = çağırın | de/Rufen = çağırın | fr/Appelez = çağırın | it/Chiami = çağırın | pt/Chame = çağırın | ja/呼んで = çağırın
  en: Ardından ünlü geldiği için artikel «an» olur. Amerikalılar çoğu kez kısaca "call 911" (911'i arayın) der.
  tr: Birkaç dilde aramak ile çağırmak aynı fiildir; «çağırın» gelmesini ister. Yalın isim de "bir" istemez.
  es: Bu «a» artikel değildir; çağrılanı gösterir. Kalabalığa "llamen" deyin.
  de: «Krankenwagen» hasta arabasıdır. Almanca "Ambulanz" ise genellikle polikliniktir.
  fr: '«Appelez» tek bir yabancıya da kalabalığa da uyar. Fransa''da çoğu kez servisin adı söylenir: "le SAMU".'
  it: «Un'» kelimesindeki kesme işareti ismin dişil olduğunu gösterir. Kalabalığa "chiamate" deyin.
  pt: '«Chame», "çağırın" demektir. Numara çevirmek başka bir fiildir: "ligar".'
  ja: «救急車», "kurtarma", "acil" ve "araç" ile yazılır. Kriz anında bile yabancıya «ください» denir.
wallet-stolen:
  from: bb7351
  labels: benim | cüzdan | çalmak
  keywords: hırsız, yankesici, soyuldum, hırsızlık, para, kapkaç
  glosses: one = biri | fr:stolen = çalmış | it:stolen = çalmış
  en: Edilgen yapı hırsızı anmaz. Eşya «stolen» (çalınmış), insan ise "robbed" (soyulmuş) olur.
  tr: Bazı diller "çaldılar" der, bazıları yardımcı fiil kullanır. Türkçede «çal-» köküne «-ın-» eklemek yeter.
  es: Hırsız tek kişi olsa da "çaldılar" denir. Meksika ve İspanya'da cüzdan "cartera"dır.
  de: Edilgen burada «wurde» (oldu) ile kurulur. Kuzeyde cüzdana genellikle "Portemonnaie" denir.
  fr: "«On», bilinmeyen hırsızdır. Siz iki kez geçersiniz: «m'» içinde mağdur, «mon» içinde sahip olarak."
  it: «Hanno», adsız bir "onlar"ı suçlar. Mağduru «mi» söylediği için cüzdan iyelik istemez.
  pt: Öznesiz çoğul fiil, "çaldılar" gibi "birileri yaptı" demektir. "Eles" eklemek belli kişileri gösterirdi.
  ja: Fiil edilgendir ama cüzdan nesne kalır; "cüzdanımı çaldırdım" demeye benzer. Söylenmeyen özne, mağdur olan sizsiniz.
cannot-breathe:
  from: 613a04
  labels: ben | -ebilmek | -me (olumsuzluk) | nefes almak
  keywords: boğuluyorum, astım, nefes darlığı, soluk, hava
  glosses: en/can't = -emez
  en: '"Can" fiilinin "-ing" biçimi yoktur; «can''t» tam şu anı da anlatır. «Breathe» fiilinin ünlüsü, "breath" isminin tersine uzundur.'
  tr: İngilizce ve İspanyolcadaki tek fiilin yerine Türkçede nefes "alınır". Yeterlik de «-mı-» önündeki tek bir «-a-» ünlüsüdür.
  es: «No» iki fiilin de önüne gelir. Yalnızca nefesiniz daralıyorsa "me falta el aire" deyin.
  de: Almanlar, kelimesi kelimesine "hava almıyorum" der. "Ich kann nicht atmen" (nefes alamıyorum) da anlaşılır.
  fr: «Arrive» ile «à», bir şeyi başarmak demektir. Uğraşıp da yapamadığınızı gösterir.
  it: «Riesco», çaba bildiren "-ebilmek"tir. "Non posso" bir yasak ya da engel olduğunu düşündürürdü.
  pt: «Consigo» başarabildiğiniz şeyler içindir; "posso" daha çok izne yakındır.
  ja: Özne nefestir ve "yapılamaz". Nefes almakta zorlanıyorsanız "iki ga kurushii desu" deyin.
was-accident:
  from: 226d3f
  labels: dolgu özne | oldu | bir | kaza
  keywords: trafik kazası, çarpışma, araba, yol, çarptı
  glosses: it/C' = orada | fr/y = orada | fr/Il = dolgu-özne | de/Es = dolgu-özne | en/There's = yard.fiil
  en: Buradaki «there's», "there has" kısaltmasıdır. Bu zaman, olayı taze bir haber olarak sunar.
  tr: Buradaki öteki diller "var" kalıbının geçmişini kullanır. Türkçede olaylar için «oldu» denir; "kaza var" ise şu anı bildirirdi.
  es: «Hubo», "hay" (var) kelimesinin olaylar için kullanılan geçmişidir. İspanya'da taze haber için "ha habido" denir.
  de: Almanca "oldu" yerine, kelimesi kelimesine "o verdi" der. Kaza nesnedir; bu yüzden «einen» alır.
  fr: «Il y a» (var), "sahip olmak" fiiline dayanır; geçmişi de o fiilin geçmişiyle kurulur.
  it: Ne kadar ağır olursa olsun kazanın olağan adı «incidente» olur. "Accidente" daha çok beddualarda duyulur.
  pt: «Houve», "ouve" (duyar) ile aynı okunur. Brezilyalılar rahat konuşmada "teve um acidente" der.
  ja: '"Var" fiili, olan olaylar için de kullanılır. «が», kazayı yeni bir haber olarak sunar.'
house-on-fire:
  from: 14a905
  labels: artikel | ev | olmak | yanmakta
  keywords: yangın, yangın var, itfaiye, duman, alev
  glosses: ja:fire = yangın
  en: «On fire», istenmeden yanmayı anlatan bir kalıptır. "Yangın var" demek için «fire» diye bağırın.
  tr: Fransızca "ateşte", İspanyolca "alevler içinde" der. Türkçede, Almancadaki gibi tek fiil yeter; lamba için de aynısı kullanılır.
  es: Buradaki «llamas» lama değil, alevlerdir. "Yangın var" demek için "¡fuego!" diye bağırın.
  de: 'Türkçedeki gibi tek fiil yeter: «brennt». "Yangın var" için "Feuer" ya da "es brennt" diye bağırılır.'
  fr: 'Ev "ateşte"dir. "Yangın var" çığlığında edat değişir: "au feu".'
  it: Yanan ev "ateşe gider". Fiil "è" olsaydı «a fuoco», "odakta" demek olurdu.
  pt: Brezilya'da, ev yandığı sürece "ateş alıyor" denir. Portekiz'de "está a arder" denir.
  ja: «火事», "yangın" gibi zarar veren ateştir; kamp ateşi için kullanılmaz. "Yangın var" çığlığı "kaji da"dır.
take-to-hospital:
  from: 6056fb
  labels: götürmek | beni | -e | artikel | hastane
  keywords: acil servis, acile, doktor, taksi, klinik
  glosses: you = siz | en/Take = götürün | fr/Emmenez = götürün | it/porti = götürün | pt/leve = götürün | ja/連れて行って = götürün | de/Bringen = götürün
  en: Herhangi bir hastane de olsa Amerikalılar «the hospital» der. İngilizler hasta için artikeli atar.
  tr: «Hastaneye» içindeki "hastane", Almancadaki karşılığı gibi "hasta evi"dir. İtalyancanın tersine «götürün» ile "getirin" ayrı fiillerdir.
  es: «Al», "a" ile "el" kaynaşmasıdır. «Hospital» kelimesindeki h okunmaz; vurgu sondadır.
  de: «Ins», "in das" kısasıdır ve sizi hasta olarak içeri sokar. "Zum" yalnızca binaya kadar götürürdü.
  fr: «Emmenez» insanları, "emportez" eşyaları götürür. «Hôpital» kelimesindeki şapka, yitmiş bir s'yi gösterir.
  it: «Porti» hem "getirin" hem "götürün" demektir. «All'», "a" edatının ünlüden önce artikelle birleşmişidir.
  pt: Brezilya'da söze «me» ile başlanabilir; Portekiz'de "leve-me" denir. Acil servis "pronto-socorro"dur.
  ja: Birini götürmek, "yanına alıp gitmek"tir. «病院» ile "biyōin" (kuaför) kelimelerini karıştırmayın.
anyone-hurt:
  from: 05a6cf
  labels: olmak | biri | yaralı
  keywords: yaralanan, kaza, iyi misiniz, kimseye bir şey oldu mu, ilk yardım
  en: Sorularda "someone" yerine «anyone» yeğlenir. «Hurt» burada "yaralı" anlamında bir sıfattır.
  tr: Buradaki Avrupa dilleri "biri" der. Türkçede "yara" ile «-lı» birleşir; «yaralı» tek başına kişiyi de anlatır.
  es: Kim olduğu sonradan anlaşılsa da «herido», «alguien» ardından eril kalır.
  de: «Jemand», "biri" gibi soruda da düz cümlede de aynıdır. Soru için fiil başa gelir.
  fr: «Blessé», "yaralı" demektir. Baştaki «est-ce que», "mı" eki gibi soruyu belli eder.
  it: Alçalan sesle aynı kelimeler birinin yaralı olduğunu bildirir. Kurtarma ekipleri çoğu kez "ci sono feriti?" (yaralı var mı?) diye sorar.
  pt: «Ferido» gerçek bir yarayı düşündürür. Küçük bir düşmeden sonra Brezilyalılar "alguém se machucou?" diye sorar.
  ja: Türkçedeki gibi "yaralı var mı?" diye sorarsınız. «います», canlılar için "var" demektir.
daughter-missing:
  from: 35cc5e
  labels: benim | kız (evlat) | kaybolmak
  keywords: kayıp, çocuk, bulamıyorum, kayıp çocuk, ortada yok
  glosses: missing = kayıp | es:disappeared = kayboldu | pt:vanished = kayboldu
  en: '«Missing», bulunamayan kişiyi niteler: kayıp. Nesneyle, "missing me" sözündeki gibi, özlemek demektir.'
  tr: '"Kız", Fransızcadaki gibi herhangi bir kızdır; «-ım» onu evladınız yapar. Türkçe durumu değil, olayı bildirir.'
  es: İspanyolca da olayı geçmiş zamanla bildirir. Yalnızca mağazada gözden kaçtıysa "se perdió" deyin.
  de: «Ist verschwunden» hem "kayboldu" hem "ortada yok" demektir. Polis onu "vermisst" (kayıp) diye kaydederdi.
  fr: «Fille», "kız" gibi hem kız çocuğu hem evlattır. «Ma» ile ancak sizin çocuğunuz olabilir.
  it: «Figlia» gibi tekil bir akrabalık adıyla «mia» genellikle artikel almaz. Oğlunuz için "mio figlio è scomparso" deyin.
  pt: «Sumiu», Brezilya'da gündelik kelimedir. Polis tutanağında ya da Portekiz'de "desapareceu" denirdi.
  ja: Kelimesi kelimesine "kızım yok oldu" denir. Yalın «娘» kendi kızınızdır; başkasınınki "musumesan" olur.
borrow-phone:
  from: ff1e31
  labels: -ebilmek | ben | kullanmak | sizin | telefon
  keywords: ödünç, aramak, cep telefonu, arama yapmak, alabilir miyim
  glosses: your = sizin
  en: «Use», oracıkta kısa bir arama yapmayı düşündürür. "Borrow", telefonu alıp götürmek anlamına gelebilir.
  tr: 'İngilizce, Almanca ve Fransızcada ayrı kelimelerle söylenen iki kişi de Türkçede ektir: "sizin" «-unuz-», "ben" ise soru ekindeki «-yim».'
  es: «Su» kibar "sizin"dir; "onun" da olabilir. Birçok kişi "¿me presta su teléfono?" (ödünç verir misiniz?) diye sorar.
  de: Büyük harfle «Ihr» kibar "sizin"dir. Küçük harfle "onun" ya da "onların" olurdu.
  fr: '"Kullanmak", «utiliser» olur. İngilizce "use" kelimesine benzeyen "user", telefonu yıpratmak demektir.'
  it: Kibar "sizin", "onun" ile aynı kelimedir. Sahibi kim olursa olsun «telefono» kelimesine uyarak erildir.
  pt: «Telefone» her türlü telefondur. Cep telefonu Brezilya'da "celular", Portekiz'de "telemóvel"dir.
  ja: Japoncada tuvalet gibi yerinde duran şeyler bile "ödünç alınır". Alçak gönüllü «お借り», alanın siz olduğunu gösterir.
leave-me-alone:
  from: 3da3f8
  labels: bırakmak | beni | rahat
  keywords: git başımdan, taciz, rahatsız etme, uzak dur, yeter
  glosses: en/Leave = bırak | de/Lass = bırak | fr/Laisse = bırak | pt/deixa = bırak
  en: «Alone» aslında "yalnız" demektir; bu kalıpta "rahat" anlamına gelir. Bunu kalabalığın ortasında da söyleyebilirsiniz.
  tr: İngilizce "yalnız", birkaç dil "huzur içinde" der; Türkçe «rahat» ister. "Yalnız bırak", tek başına kalma isteği olurdu.
  es: '"Huzur içinde" bırakılmak istersiniz. "Déjame solo" ya da "sola" ise "beni yalnız bırak" demektir.'
  de: Bir yabancıya "lassen Sie mich in Ruhe" demek, çevredekilere onu tanımadığınızı da gösterir.
  fr: «Tranquille» kadın için de erkek için de aynıdır. Çift l'si, "fille" kelimesinin tersine l okunur.
  it: «-mi» samimi emrin sonuna bitişir. Tek başına «lasciami», "bırak beni" demektir.
  pt: Söze «me» ile başlamak Brezilya konuşmasına özgüdür. Portekiz'de "deixa-me em paz" denir.
  ja: Bu, "hōtte oite" (bir kenara atıp bırak) sözünün kaynaşmışıdır. Tacizi durdurmak için "yamete" diye bağırın.
police-on-way:
  from: dcb5ab
  labels: artikel | polis | olmak | yolda
  keywords: geliyor, ekip, emniyet, memur, yardım geliyor
  en: «Police» çoğul eki almaz ama hep çoğuldur; bu yüzden «are» ve «their» alır.
  tr: Artikel, fiil ve edat yerine "yol" ile «-da» yeter. «Polis» hem teşkilat hem tek bir memur olabilir.
  es: «La policía» teşkilattır ve tekil fiil alır. "El policía" tek bir erkek memurdur.
  de: «Die» burada çoğul değil, dişil tekildir; fiil bu yüzden «ist» olur. «Unterwegs», "Weg" (yol) kelimesinden türer.
  fr: '«En route», tam olarak "yolda" demektir. Fransa''nın kırsalında gelenler, bizdeki gibi jandarmadır: "les gendarmes".'
  it: İtalyanca yola değil, varışa bakar. İstasyonlar treni de aynı «in arrivo» sözüyle duyurur.
  pt: İlk «a» artikel, ikincisi edattır. "No caminho", "yol üstünde" demek olurdu.
  ja: Fiil, bir yere yönelmek demektir. Buraya yöneldiklerini söylemeye gerek yoktur.
he-fainted:
  from: 0343c9
  labels: o (erkek) | aniden | bayılmak
  keywords: baygın, bilinci kapalı, yere yığıldı, kendinden geçti, fenalaştı
  glosses: en:fainted = bayıldı | pt:fainted = bayıldı | lost = kaybetti
  en: «Suddenly» başta, sonda ya da fiilden önce durabilir. Konuşurken çoğu kez "passed out" denir.
  tr: Birkaç dil kişinin erkek olduğunu belli eder; Türkçede fiil kişi eki bile almaz. Aynı fiil çok beğenmeyi de anlatır.
  es: Bayılmak dönüşlüdür; cümle, Türkçedeki gibi bir kadına da uyar. «De repente», "aniden" demektir.
  de: «Ohnmächtig», "güçsüz" de demektir. Almancada baygın "olunur".
  fr: Fiil dönüşlüdür; bu yüzden geçmişi «est» ile kurar. "Gözden kaybolmak" anlamına da gelir.
  it: «Svenuto» kelimesinin sonundaki «-o», erkek olduğunu gösterir. Kadın için "svenuta" deyin.
  pt: Fiil dönüşlü değildir. Brezilya'da konuşurken «de repente», "belki" anlamına da gelebilir.
  ja: Bayılmak, «気», yani bilinci kaybetmektir. Ayılmak "ki ga tsuku" olur.
bleeding-a-lot:
  from: 769477
  labels: o (kadın) | kanamak | çok
  keywords: kanama, kanıyor, yara, kesik, ilk yardım
  en: «Bleeding» fiili, "kanamak" gibi "blood" (kan) isminden, ünlüsü değişerek türer. Özne yara değil, kişidir.
  tr: İngilizce ve Almancada kişinin kendisi "kanar"; Türkçede yara kanar, kişi kan kaybeder. Cinsiyet de anlaşılmaz.
  es: «Sangrando», "sangre" (kan) kelimesinden gelir. Cümle kadın için de erkek için de aynıdır.
  de: Kanama, yağmur gibi «stark» (şiddetli) olur. «-et» eki, «sie» zamirinin "onlar" değil "o" olduğunu gösterir.
  fr: «Beaucoup» fiilden sonra gelir. Az pişmiş biftek anlamındaki "saignant" da aynı fiildendir.
  it: İtalyanca da Türkçe gibi kan kaybetmekten söz eder; «molto» ismi niteler. Tek fiil "sanguinare"dir.
  pt: «Muito», "çok" gibi fiille de sıfatla da kullanılır. Portekiz'de "está a sangrar" denir.
  ja: Özne kandır ve "çıkmaktadır". Doktorlar "shukketsu" (kanama) ismini kullanır.
dont-move:
  from: 21b71f
  labels: -me (olumsuzluk) | kıpırdamak | kalmak | sakin
  keywords: hareket etmeyin, kımıldamayın, panik, ilk yardım, yaralı
  glosses: yourself = kendinizi | you = siz | en/Don't = -me | en/move = kıpırdayın | es/mueva = kıpırdatın | de/bewegen = kıpırdamak | fr/bougez = kıpırdayın | it/muova = kıpırdatın | en/stay = kalın | de/bleiben = kalın | fr/restez = kalın | it/stia = kalın | pt/fique = kalın | es/calma = sükûnet | ja/動かないで = kıpırdamayın | ja/落ち着いて = sakinleşin
  en: Sıfatla «stay», "öyle kalmak" demektir. Çoğu kişi «calm» kelimesindeki l'yi okumaz.
  tr: Buradaki Avrupa dillerinde başa gelen olumsuzluk, Türkçede emrin içindeki «-ma-» ekidir. İngilizce, Almanca ve Fransızcada sakin "kalınır"; Türkçede sakin olunur.
  es: «Se» olmasa başka bir şeyi kıpırdatırdınız. Sükûnet burada isimdir ve "korunur".
  de: 'Acil talimatlarda çoğu kez yalın mastar kullanılır: «nicht bewegen». İkinci yarı tam bir kibar emirdir.'
  fr: «Restez», "kalın" demektir. Kibar biçim tek kişiye seslendiği için «calme» tekildir.
  it: «Stia», "stare" fiilinin kibar emridir. Kadına "stia calma" deyin.
  pt: «Mexa» tencere karıştırmak da olabilir; bu yüzden «se» gerekir. Kadına "fique calma" deyin.
  ja: Sakin olmak, "düşmek" ile "varmak"tan oluşan bir fiildir. Sondaki tek «ください» iki ricaya da yeter.
what-happened:
  from: 8647aa
  labels: ne | olmak (başa gelmek) | -e | siz
  keywords: neyiniz var, sorun ne, iyi misiniz, başınıza ne geldi, yaralandınız mı
  glosses: to-you = size | en:happened = oldu | es:happened = geçti | pt:happened = oldu | did = yaptı | es/le = size | de/Ihnen = size | it/Le = size | fr/il = dolgu-özne
  en: Özne «what» olduğu için bu soru "did" istemez.
  tr: Buradaki Avrupa dillerinde soru kelimesi baştadır; Türkçede «ne», fiilin hemen önünde kalır. Konuşurken «ne oldu» kaynaşıp "n'oldu" olur.
  es: Kelimesi kelimesine "size ne geçti?" denir. «Le» kibar "size"dir; "ona" da olabilir.
  de: «Ihnen», "size" gibi yönelmeyi kendi ekinde taşır. Bu fiil geçmişi "hat" ile değil, «ist» ile kurar.
  fr: Olaylar, "başa gelmek" sözündeki gibi size "gelir". «Il» göstermelik öznedir; birini göstermez.
  it: «Successo» burada "olmuş" demektir; isim olarak "başarı"dır. «Le» kibar "size"dir.
  pt: Brezilya'da, kelimesi kelimesine "sizinle ne oldu?" denir. «O que», tek kelime gibi çalışan iki kelimedir.
  ja: Kelimesi kelimesine "nasıl yaptınız?" demektir. Doktorlar, polisler ve yoldan geçenler söze bu soruyla başlar.
car-broke-down:
  from: d18a55
  labels: benim | araba | bozulmak
  keywords: arıza, çekici, tamirci, motor, yolda kaldım, yol yardımı
  glosses: has = sahip | broke = kırıldı
  en: «Down» eklenince hiçbir şeyin kırılmış olması gerekmez. Arabanın çalışmaz hâle geldiğini anlatır.
  tr: Birkaç dilde araba "kırılır"; Türkçede yiyecek gibi «bozuldu» denir. "Benim" tek bir «-m» harfidir.
  es: «Se me», bunu başınıza gelmiş bir aksilik olarak sunar. İspanya'da "se me ha averiado el coche" denir.
  de: Arabanın şimdiki zamanda bir arızası "vardır". Patlak lastik de «Panne» sayılır.
  fr: Makine, insanın hasta düşmesi gibi arızaya "düşer". «Tombée», «voiture» kelimesine uyarak dişildir.
  it: «Macchina» (makine), arabanın gündelik adıdır. Şanssızlığın kimin olduğunu «mi» gösterir.
  pt: Brezilya'da araba, bardakla aynı fiille "kırılır". Portekiz'de "avariou" denir.
  ja: «故障», "arıza" anlamında bir isimdir; «しました» (yaptı), "arıza yaptı" sözündeki gibi onu fiile çevirir.
smell-gas:
  from: 2a5751
  labels: dolgu özne | kokmak | gibi | gaz
  keywords: gaz kaçağı, doğal gaz, koku, tüp, tehlike, sızıntı
  glosses: en/It = dolgu-özne | de/Es = dolgu-özne | fr/Ça = o | it/odore = koku | de/nach = -e
  en: «It» burada belli bir şeyi göstermez. Amerikan İngilizcesinde «gas» mutfak gazı da benzin de olabilir.
  tr: Buradaki Avrupa dilleri araya edat ya da artikel koyar. Türkçede kokan şey, ek almadan fiilin hemen önüne gelir.
  es: Neyin koktuğu «a» (-e) ile söylenir; kelimesi kelimesine "gaza kokuyor". «Huele», "oler" fiilinin okunmayan bir h kazanmış biçimidir.
  de: Kokular ve tatlar, başka yerde "sonra" ya da "-e" demek olan «nach» edatını alır.
  fr: Edat gerekmez; artikel yeter. Öznesi insan olursa «sent», "hisseder" de demektir.
  it: 'İtalyanca isim kullanır: gaz kokusu var. Gerçekten pis bir koku için "puzza" denir.'
  pt: Bu «a» artikel değil, edattır. Brezilyalılar "que cheiro de gás" (ne gaz kokusu) da der.
  ja: «臭い» (pis kokulu), bir isme eklenip yeni bir sıfat kurar. Bu tek kelime bütün cümledir.
leave-building:
  from: d044c6
  labels: çıkmak | -den | artikel | bina | hemen
  keywords: tahliye, boşaltın, dışarı, yangın alarmı, kaçın, çıkış
  glosses: you = siz | en/Leave = terk-edin | es/Salga = çıkın | de/Verlassen = terk-edin | it/Esca = çıkın | pt/Saia = çıkın | ja/出て = çıkın
  en: «Leave», "terk etmek" gibi yeri edatsız alır. Emrin sonundaki «now» ivedilik katar.
  tr: İngilizcede başta duran emir sondadır. İspanyolcadaki edatla artikelin yerinde tek bir «-dan» vardır.
  es: «Salga», yerden önce "de" (-den) ister. Çıkışın üstünde, aynı kökten gelen "salida" yazısını arayın.
  de: «Verlassen», "terk etmek" gibi düz nesne alır. «Sofort» (derhâl), "jetzt" (şimdi) kelimesinden daha güçlüdür.
  fr: «Du», "de" ile "le" kaynaşmasıdır. Çıkış levhalarındaki "sortie" de bu fiilden türer.
  it: «Esca», düzensiz "uscire" fiilinin kibar emridir. Bir gruba "uscite" deyin.
  pt: «Saia» burada "çıkın" demektir; aynı yazılış "etek" anlamına da gelir. Bir gruba "saiam" deyin.
  ja: «今すぐ», "şimdi" ile "hemen"i birleştirir. «出» karakteri, çıkışlarda yazan "deguchi" kelimesinin de başındadır.
being-followed:
  from: a23983
  labels: bir | adam | takip etmek | beni
  keywords: peşimde, izliyor, taciz, korkuyorum, sapık, güvende değilim
  glosses: has = sahip | by = tarafından
  en: «Is following», şu an olduğunu söyler. "Follows me" bir alışkanlık ya da sosyal medya olurdu.
  tr: Buradaki öteki dillerdeki tek fiilin yerinde «takip» ile «ediyor» vardır. Nesne de fiilden önce gelir.
  es: «Me» iki fiilin önünde durabilir ya da "siguiéndome" gibi sonuncuya bitişebilir; ama aralarına hiç girmez.
  de: «Ver-» ön eki takibi tehdide çevirir. Yalın "folgt mir" zararsız olabilir.
  fr: «Suit», "suivre" (izlemek) fiilindendir. "Je suis" sözündeki "suis" ile aynı okunur.
  it: «Un», eril isimden önce kesme işareti almaz. «Sta seguendo», bunun tam şu an sürdüğünü vurgular.
  pt: Brezilyalılar yabancıyı "var" anlamındaki «tem» ile tanıtır, sonra ne yaptığını söyler.
  ja: Japonca mağdurun tarafını tutar ve edilgeni kullanır. Adam, "tarafından" anlamındaki «に» ile gösterilir.
stuck-in-elevator:
  from: f9435c
  labels: ben | olmak | mahsur | -de | artikel | asansör
  keywords: mahsur kaldım, sıkıştım, kapalı kaldım, arıza, kapı açılmıyor
  en: «Stuck», oraya yapışmışsınız gibi "stick" (yapışmak) fiilinden gelir. İngiltere'de "lift"te kalırsınız.
  tr: Fransızca "sıkışmış", Japonca "kapatılmış" der. Türkçede "kalmak" yeter; isteyerek olmadığını herkes anlar.
  es: Kadınlar "atrapada" der. Meksika'da asansör "el elevador"dur.
  de: '"Feststecken" fiili ikiye ayrılır; yer, iki parçanın arasına girer. «Im», "in dem" sözünün kısasıdır.'
  fr: «Coincé», sıkışan kapı ve fermuar için de söylenir. Kadınlar "coincée" yazar; okunuş aynıdır.
  it: «Nell'», "in" edatının artikelle kaynaşmışıdır. Kadınlar "bloccata" der.
  pt: «Preso», "tutuklu" da demektir; bu yüzden yer önemlidir. Kadınlar "presa" der.
  ja: Tek bir uzun fiil, "kapatmak" ile "içeri koymak"ı birleştirir. «-られました», Türkçedeki gibi edilgenliği ekle verir.
contact-embassy:
  from: 540488
  labels: iletişime geçmek | ile | benim | büyükelçilik
  keywords: konsolosluk, elçilik, arayın, gözaltı, pasaport, haber verin
  glosses: you = siz | in = -e | en/Contact = temasa-geçin | de/Kontaktieren = temasa-geçin | fr/Contactez = temasa-geçin | it/Contatti = temasa-geçin | pt/contato = temas | ja/連絡して = temasa-geçin | pt/Entre = girin
  en: '«Contact» fiili edat almaz; isim olunca alır: "get in contact with".'
  tr: 'İlk kelime beş parçadan oluşur: "büyük", "elçi", «-liğ-», iyelik «-im-» ve «-le». İspanyolca ve Portekizce son ikisini ayrı kelimelerle söyler.'
  es: 'Latin Amerika''da bir kuruma ulaşmak dönüşlü fiille söylenir: «comuníquese». İspanya''da "póngase en contacto" yeğlenir.'
  de: «Botschaft» hem büyükelçilik hem mesaj demektir.
  fr: «Ambassade» dişildir; ama "ma", ünlüden önce «mon» olur.
  it: «Contatti» burada kibar emirdir. Aynı kelime telefonunuzdaki "kişiler" de demektir.
  pt: Türkçedeki gibi biriyle "temasa girersiniz". Portekiz'de c ile "contacto" yazılır ve söylenir.
  ja: '«大使館», büyükelçinin konağıdır. Ülkenizin adını hemen önüne koyun: "Toruko taishikan" (Türkiye Büyükelçiliği).'
want-lawyer:
  from: 99f601
  labels: ben | istemek | bir | avukat
  keywords: gözaltı, tutuklandım, hukuk, haklarım, müdafi
  en: Bir hakkı talep ettiğiniz için dobra «want» burada yerindedir. Amerikalılar "attorney" de der.
  tr: Buradaki Avrupa dilleri "bir" der. Türkçede fiilin önündeki yalın isim, herhangi bir avukat demektir.
  es: «Un» önüne "a" eklemeyin. "Quiero a un abogado", bir avukatı sevdiğiniz anlamına gelebilir.
  de: «Will» gelecek zaman değil, "istiyorum" demektir. Her zamanki kibar "möchte" kelimesinden daha kesindir.
  fr: «Avocat» hem avukat hem avokadodur. "Voudrais" rica ederdi; «veux» talep eder.
  it: Bizdeki "avukat", «avvocato» kelimesinden gelir. Tek v ve d ile "avocado" meyvedir.
  pt: Brezilyalılar «advogado» kelimesinin ilk d'sinden sonra kısa bir ünlü katar; kelime beş hece olur.
  ja: Avukatı, kahve ısmarladığınız sözle istersiniz. "İstemek" anlamındaki "hoshii" daha çok eşyalar içindir.
battery-dead:
  from: 5ff515
  labels: benim | batarya | olmak | bitmiş
  keywords: pil, batarya, telefon, şarj aleti, kapandı
  en: «Dead» (ölü) bataryanın yalnızca şarja ihtiyacı olabilir. İngiltere'de çoğu kez "flat" denir.
  tr: 'Buradaki Avrupa dillerinde biten bataryadır; Türkçede, Japoncadaki gibi şarj biter: «şarjım». Kelime Fransızcadan alınmıştır.'
  es: Kelimesi kelimesine "batarya bana bitti" denir; yani kimsenin suçu yoktur. «Batería» bateri de demektir.
  de: Telefondaki şarjlı pil «Akku» olur. "Batterie" ise tek kullanımlık pil ya da araba aküsüdür.
  fr: «À plat», inik lastiği ya da bitkin insanı da anlatır. Telefon için çoğu kez "je n'ai plus de batterie" denir.
  it: '"Carica", "dolu" demektir; «scarica» kelimesinin başındaki s anlamı tersine çevirir.'
  pt: Batarya, Türkçedeki gibi "bitmiştir". «Bateria» şarjlı olandır; küçük, tek kullanımlık pil "pilha"dır.
  ja: Türkçedeki gibi özne şarjdır ve "kesilir". Malzeme tükenince ya da vize dolunca da aynı fiil kullanılır.
cannot-swim:
  from: a61dfb
  labels: artikel | çocuk | -ebilmek | -me (olumsuzluk) | yüzmek
  keywords: boğuluyor, cankurtaran, havuz, deniz, su, yüzemiyor
  glosses: en/can't = -emez | ja/泳げません = yüzemez
  en: «Can't» hem hiç öğrenilmemiş beceriyi hem de şu an yapılamayan şeyi kapsar.
  tr: Türkçe de İspanyolca ve Fransızca gibi beceriyi "bilmek" fiiliyle anlatır. «Yüzme» kelimesindeki «-me» isim yapar; olumsuzluk «-mi-» ekidir.
  es: Öğrenilmiş beceri, Türkçedeki gibi «sabe» (bilir) ile söylenir. Kız için "la niña" deyin.
  de: «Kind», kız da erkek de olsa cinsiyetsizdir. Almanca burada "weiß" (bilir) değil, «kann» kullanır.
  fr: «Sait», çocuğun hiç öğrenmediğini söyler. "Ne peut pas" bir engel olduğunu anlatırdı.
  it: Beceriler, Türkçedeki gibi bilinir; fiil «sa» olur. Kız için "la bambina" deyin.
  pt: «Criança», erkek çocuk için bile hep dişildir. Yüzme, bilinen bir şeydir.
  ja: 'Yeterliği tek bir ünlü taşır: "oyogimasen" "yüzmez", «泳げません» "yüzemez" demektir.'
block-card:
  from: deb953
  labels: ben | gerekmek | bloke etmek | benim | kart
  keywords: kredi kartı, iptal, bloke, banka, çalıntı, dolandırıcılık
  glosses: to = -mek | let = -tırmak | stop = durdurmak
  en: «Need» başka bir fiilden önce «to» alır. Amerikan bankaları geçici bloke için "freeze" ya da "lock" da der.
  tr: Buradaki dillerin çoğunda kartı siz kapatırsınız. Türkçede «-tır-», bunu bankanın yapacağını gösterir; siz yalnızca iyelik ekindesiniz.
  es: «Necesito» sonraki fiili doğrudan alır. Kart «tarjeta» olur; "carta" mektuptur.
  de: «Lassen», "-tır-" eki gibi işi bankaya yaptırdığınızı gösterir. «Sperren» yol kapatmak için de kullanılır.
  fr: «Bloquer», bizdeki "bloke etmek"tir. Fransız bankaları buna "faire opposition" der.
  it: «Devo» hem "-meliyim" hem "lazım" demektir. «Carta» kâğıt da olduğu için "di credito" ekleyebilirsiniz.
  pt: Brezilya'da «preciso» isimden önce "de" alır; fiilden önce genellikle almaz. «Cartão» erildir.
  ja: 'Japonca "lazım" anlamını iki olumsuzla kurar: kartı durdurmazsam olmaz.'
saw-nothing:
  from: e4f1c7
  labels: ben | -me (olumsuzluk) | görmek | hiçbir şey
  keywords: tanık, şahit, polis, ifade, görgü tanığı
  glosses: saw = gördüm
  en: Standart İngilizcede burada tek olumsuz kelime yeter; «didn't», «anything» ile eşleşir. "I saw nothing" daha vurguludur.
  tr: İngilizce ve Almancada tek olumsuzluk yeter. Türkçede «hiçbir şey» dense de fiil kendi «-me-» ekini almak zorundadır.
  es: «No» ile «nada», Türkçedeki gibi birbirini destekler. İki harfli «vi» kişiyi, görmeyi ve geçmişi taşır.
  de: Gereken tek olumsuzluk «nichts» olur; fiil olumlu kalır. Sonunda s olmayan "nicht" ise "değil" demektir.
  fr: «Rien», "pas" kelimesinin yerini alır; bu yüzden sıradan bir nesnenin tersine «vu» önüne gelir.
  it: Sonda «niente» olsa da «non» gereklidir. "Nulla" da aynı ölçüde doğru bir "hiçbir şey"dir.
  pt: 'Türkçedeki gibi kural iki olumsuzdur. Brezilyalılar vurgu için üçüncüyü de ekleyebilir: "não vi nada, não".'
  ja: Tanık "görmedim" yerine "görmüş değilim" der. «何», "ne" demektir; «-も» ve olumsuz fiille "hiçbir şey" olur.
we-are-safe:
  from: bf2d14
  labels: biz | olmak | hepimiz | güvende
  keywords: iyiyiz, sağ salim, bir şeyimiz yok, tehlike geçti, herkes
  glosses: one = insan | are = -iz
  en: «All», "biz"e aittir ama fiili izler. «Safe» hem "güvende" hem "güvenli" demektir.
  tr: 'Türkçe "biz"i iki kez, ikisinde de ekle söyler: «-imiz» ve «-yiz». Ayrı bir zamir ya da fiil yoktur.'
  es: «A salvo» hiç ek almaz. "Estamos seguros" çoğu kez "eminiz" demektir.
  de: İnsanlar, Türkçedeki gibi "güvenlikte" olur. Yalın sıfatla "wir sind sicher", "eminiz" de demek olabilir.
  fr: «On» tekil fiil alır ama «tous» çoğuldur; sondaki s burada okunur.
  it: «Al sicuro», "güvende" demektir. «Al» olmadan "siamo sicuri", "eminiz" olur.
  pt: «Segurança» hem güven hem güvenliktir. Yalnızca kadınlardan oluşan bir grup "todas" der.
  ja: «無事», "yok" ve "olay" ile yazılır; "kazasız belasız" gibi, bir tehlikeyi zararsız atlatmayı anlatır.
was-earthquake:
  from: 748aab
  labels: idi | o | bir | deprem
  keywords: sarsıntı, sallandık, zelzele, artçı, afet
  en: «That», az önce hissettiğiniz şeyi gösterir. Depremin sık olduğu yerlerde kısaca "quake" denir.
  tr: İngilizce bu vurguyu sesle verir; Türkçede «mi», kuşkulanılan kelimeyi izler. Bir şey olmuştur; deprem olup olmadığını sorarsınız.
  es: Latin Amerika'da sıradan bir deprem «temblor» olur. "Terremoto", hasar verenler içindir.
  de: Birleşik kelime "yer" ile "sarsıntı"dan oluşur. «War», "var" değil "idi" demektir.
  fr: Fransızca açık açık "yer sarsıntısı" der. Haberlerde daha kısa olan "séisme" kullanılır.
  it: «Terremoto», "yer" ile "hareket" demektir. Tek bir sarsıntı "scossa"dır.
  pt: «Foi» hem "olmak" hem "gitmek" fiilinin geçmişidir. Portekiz'de "terramoto" ya da "sismo" denir.
  ja: Japonca yeri değil, zamanı gösterir. «今の», "deminki" demektir.
stay-with-me:
  from: 91f379
  labels: kalmak | ile | ben
  keywords: gitme, beni bırakma, korkuyorum, yalnız, benimle kal
  glosses: me = ben | by = yanında | en/Stay = kal | de/Bleib = kal | fr/Reste = kal | it/Resta = kal | pt/Fica = kal | ja/いて = ol
  en: Ağır yaralı birine söylendiğinde bu, "kendinden geçme" anlamına da gelir.
  tr: Buradaki Avrupa dillerinin çoğu "benimle" der. Türkçe, Japonca gibi "yan" kelimesini kullanır; "benim", «yanımda» kelimesinin ortasındadır.
  es: '"Con" ile "mí" hiç yan yana durmaz. Kaynaşıp özel «conmigo» biçimini alırlar.'
  de: «Bei», "yanında" gibi birine yakın olmak içindir. "Mit" birlikte bir şey yapmak içindir.
  fr: «Reste», "kal" demektir. Edattan sonra "me", «moi» olur.
  it: Edattan sonra "mi", vurgulu «me» olur. "Rimani con me" de aynı anlamdadır.
  pt: «Comigo», "benimle" gibi tek kelimedir. Brezilya'da bir partide biriyle "ficar com", öpüşmek de olabilir.
  ja: Türkçedeki gibi birinin "yanınızda" olmasını istersiniz. Bu «そば» kelimesinin erişteyle ilgisi yoktur.
report-theft:
  from: 375049
  labels: ben | istemek | bildirmek | bir | hırsızlık
  keywords: karakol, şikâyet, ihbar, çalındı, tutanak, soygun
  glosses: to = -mek
  en: Hırsızlık «theft», hırsız "thief" olur; ama fiil, bunlarla ilgisiz "steal"dir.
  tr: 'Türkçe iki kelimeyi de eklerle kurar: "hırsız" ile «-lık» eylemin adını verir; «bildirmek» ise «bil-» kökünden türer.'
  es: «Denunciar», polise bildirmenin yansız fiilidir. Size verilen tutanak "denuncia"dır.
  de: «Anzeigen», polise resmî şikâyette bulunmaktır. «Diebstahl», "hırsızlık" gibi «Dieb-» (hırsız) ile başlar.
  fr: «Vol» hem hırsızlık hem uçuştur. Resmî şikâyette bulunmak "porter plainte" olur.
  it: «Furto» gizlice yapılır. Zor ya da tehdit varsa "rapina", yani gasp olur.
  pt: Brezilya'da suçu kaydettirir ve "boletim de ocorrência" (tutanak) alırsınız. Zor ya da tehdit varsa adı "roubo"dur.
  ja: 'Bir form verirsiniz: «盗難届». "İstemek" ayrı bir fiil değil, «-たい» ekidir.'
call-police:
  from: 5f3cb6
  labels: aramak (çağırmak) | artikel | polis
  keywords: 112, 155, polis çağırın, hırsız, suç, acil
  glosses: you = siz | en/Call = arayın | es/Llame = arayın | de/Rufen = çağırın | fr/Appelez = arayın | it/Chiami = arayın | pt/Chame = çağırın | ja/呼んで = çağırın
  en: «Police» burada «the» alır ve bütün teşkilat demektir. Tek bir memur "a police officer"dır.
  tr: İngilizce "call" fiilinin tersine «arayın» hem telefon etmek hem bulmaya çalışmaktır. Artikelin işini «-i» eki görür.
  es: Polis insanlardan oluştuğu için çağrılanı «a» gösterir. Kalabalığa "llamen" deyin.
  de: '«Rufen», polisin gelmesini ister: çağırın. Sona "an" eklenirse yalnızca telefon etmek olurdu.'
  fr: «Appelez» nesnesini "à" olmadan, doğrudan alır. Öteki fiil "téléphoner", "telefon etmek" gibi edat ister.
  it: «Chiami», "arıyorsun" ile aynı görünse de kibar emirdir. İtalyanlar, jandarmaya benzeyen "i carabinieri"yi de arayabilir.
  pt: Bu «a» edat değil, artikeldir. Brezilya'da «polícia» teşkilat, tek memur ise "policial"dir.
  ja: '«呼んで», "çağırın" demektir ve nesnesini izler. Numara da söylenir: "hyakutōban", yani 110.'
watch-out:
  from: 5fd548
  labels: dikkat etmek
  keywords: dikkatli ol, tehlike, uyarı, sakın, önüne bak
  glosses: care = dikkat | up = ön-ek | en:watch = bak
  en: '«Out» yön bildirmez; bakmayı uyarıya çevirir. Tehlikeyi söylemek için "for" ekleyin: "watch out for the car".'
  tr: İspanyolca, Fransızca ve Portekizcede uyarı tek bir isimdir; Türkçe ona yardımcı fiil ekler. «Dikkat» tek başına da bağırılır ve levhalarda yazar.
  es: '«Cuidado» ismi, "dikkat!" gibi bütün uyarıdır. Tehlikeyi söylemek için "con" ekleyin: "cuidado con el perro".'
  de: '"Aufpassen" (dikkat etmek) emirde ikiye ayrılır. "Vorsicht" (dikkat) ismi herkese bağırılabilir.'
  fr: «Attention», "dikkat!" gibi tek başına tehlikeyi haber verir. İsim olduğu için arkadaşa da yabancıya da uyar.
  it: «Attento» sıfattır; kadına "attenta", gruba "attenti" denir. İsim olan "attenzione" herkese uyar.
  pt: «Cuidado» isimdir; dinleyene göre hiç değişmez. Brezilyalılar tehlikeyi "olha o carro!" (arabaya bak!) diye de gösterir.
  ja: Japonca emir yerine "tehlikeli!" diye bağırır. "Ki o tsukete" (dikkatli ol) önceden verilen öğüttür.
think-needs-help:
  from: 0dd865
  labels: ben | sanmak | ki | o (erkek) | ihtiyaç duymak | yardım
  keywords: fenalaştı, iyi değil, başı dertte, ilk yardım, galiba
  glosses: 'has = sahip | fr/besoin = ihtiyaç | it/bisogno = ihtiyaç | tr/ihtiyacı = ihtiyacı : ihtiyaç + onun'
  en: «That» burada iki cümleciği bağlar ve konuşurken çoğu kez atılır. Ardındaki sıra değişmez.
  tr: Buradaki öteki diller bağlaç kullanır; «sanırım» ardından düz cümle gelir. Kişi yalnızca, cinsiyet göstermeyen iyelik ekindedir.
  es: «Que» (ki) atılmaz. Görüş genellikle «creo» (inanıyorum) ile söylenir; «necesita» bir kadına da uyar.
  de: '«Dass», «braucht» fiilini sona yollar. Konuşurken çoğu kez atılır ve olağan sıra kalır: "ich glaube, er braucht Hilfe".'
  fr: '"Que" atılamaz; ünlüden önce «qu''» olur. Türkçedeki gibi "ihtiyacı var" denir.'
  it: «Credo che» ardından görüş dilek kipine girer; "ha", «abbia» olur. Cümle bir kadına da uyar.
  pt: Aslında "buluyorum ki" demek olan «acho que», görüş bildirmenin gündelik yoludur; «que» burada atılmaz.
  ja: Düşünce başa gelir; «と», "diye" gibi onu kapatır. Yalnızca sondaki fiil kibardır; yan cümlede yalın «だ» kalır.
