your-name:
  from: 28f7d9
  labels: ne | olmak | sizin | ad
  keywords: isim, isminiz, tanışmak, tanışma, kimsiniz
  glosses: you = siz | yourself = kendinizi | your = sizin
  en: İngilizce de Türkçe gibi "ad" ismiyle sorar; ama soru kelimesi başa geçer.
  tr: 'Birkaç dil "kendinizi nasıl çağırırsınız?" diye sorar. Türkçede iki kelime yeter: "sizin" «-ınız» ekindedir, fiil yoktur.'
  es: İspanyolca kendinizi nasıl çağırdığınızı sorar. Çocuğa ya da yaşıtınıza "¿cómo te llamas?" deyin.
  de: «Heißen», "adı ... olmak" anlamında tek bir fiildir. Kibar «Sie» her zaman büyük harfle yazılır.
  fr: İlk «vous», "kendinizi" demektir. İkincisi öznedir; soru için fiilin arkasına geçmiştir.
  it: Kibar "siz" üçüncü kişi çekimini kullanır; bu yüzden cümle "onun adı ne?" anlamına da gelebilir.
  pt: Portekizce "ne" değil, «qual» (hangisi) diye sorar ve iyelik kelimesinin önüne çoğu kez artikel koyar.
  ja: Saygı ön eki «お-», adın kendi adınız olmadığını gösterir; "sizin" demeye gerek kalmaz. «か» soru ekidir.
speak-english:
  from: ca6df7
  labels: siz | konuşmak (dil) | İngilizce
  keywords: dil, yabancı dil, konuşuyor musunuz, anlaşmak, iletişim
  en: «Do» burada bir anlam taşımaz. Soru eki gibi, cümleyi soruya çevirmek için başta durur.
  tr: 'İngilizce ve Almanca konuşup konuşmadığınızı, Türkçe ise bilip bilmediğinizi sorar. Kibar "siz", soru ekiyle birleşir: «musunuz».'
  es: «-a» eki kibar "siz"i gösterir; "usted" söylenmeyebilir. Dil adları küçük harfle yazılır.
  de: Evet-hayır sorusu için fiili başa almak yeter. Soru eki de yardımcı fiil de gerekmez.
  fr: Fiil ile özne yer değiştirir ve kısa çizgiyle bağlanır. Rahat konuşmada "vous parlez anglais ?" duyarsınız.
  it: «Parla» tanımadığınız kişiler içindir; arkadaşa "parli" denir. Soru olduğunu yalnızca ses tonu gösterir.
  pt: Kelimeler düz cümle sırasında kalır. «Você» karşınızdaki kişidir ama fiil "o" için olduğu gibi çekilir.
  ja: «話せます», fiilin "-ebilmek" biçimidir; yeterliği sorarsınız. «-語», "-ce" eki gibi dil adı yapar.
where-from:
  from: a3f391
  labels: nere | olmak | siz | -den
  keywords: ülke, memleket, uyruk, milliyet, nereden
  glosses: 'are = -siniz | de/Woher = nereden | tr/Nerelisiniz = Nerelisiniz : nere + -li + siz'
  en: «Where» başa geçer ve edatı «from» cümlenin sonunda tek başına kalır.
  tr: 'İngilizcedeki dört kelimenin işini tek kelime görür: "nere" yeri sorar, «-li-» kökeni, «-siniz» kişiyi bildirir.'
  es: Edat «dónde» önünde kalmak zorundadır. Köken "está" ile değil, «es» ile söylenir.
  de: Almanca nereden geldiğinizi sorar. «-her», «wo-» (nerede) kelimesine konuşana doğru hareket anlamı katar.
  fr: Fransızca "gelmek" fiilini kullanır; "de", «où» önünde kısalıp «d'» olur. Yanıt "je viens de" diye başlar.
  it: 'Yanıtta genellikle bir şehir söylenir: "sono di Roma" (Romalıyım). «Lei», kibar "siz"dir.'
  pt: «De onde» (nereden) ikilisi soruyu açar; Brezilya'da özne fiilin önünde kalır.
  ja: '"Memleketiniz neresi?" diye sorarsınız. «どちら» (ne taraf), "doko" (nere) kelimesinin daha nazik biçimidir.'
three-years:
  from: 58741e
  labels: ben | yaşamak | burada | -den beri | üç | yıl
  keywords: ne zamandır, sene, oturuyorum, ikamet, süre, beri
  glosses: 'en/for = boyunca | ja/ここ = bura | ja/三年間 = üç-yıl-boyunca : üç + yıl + boyunca'
  en: 'Geçmişte başlayıp süren iş için İngilizce burada üç fiil kullanır: «I''ve been living». Türkçede "yaşıyorum" yeter.'
  tr: İngilizcedeki "for" edatının işini «-dır» görür; fiil şimdiki zamandadır. Sayıdan sonra isim çoğul olmaz.
  es: Hâlâ burada yaşadığınız için fiil, Türkçedeki gibi şimdiki zamandadır. «Desde hace», "... öncesinden beri" demektir.
  de: «Seit» (-den beri), Türkçedeki gibi şimdiki zamanla kullanılır. Zaman genellikle yerden önce gelir.
  fr: «Depuis» ile şimdiki zaman, durumun sürdüğünü anlatır. "Pendant" ile geçmiş zaman, artık ayrıldığınızı gösterirdi.
  it: 'Kuruluş Türkçedekine benzer: şimdiki zaman ve "-dır" ekinin işini gören «da».'
  pt: Aslında "var" demek olan «há», bugüne kadar geçen süreyi ölçer.
  ja: «三年間» sayıyı, "yıl"ı ve "süre"yi tek kelimede toplar. «-でいます», "-yor" gibi süren durumu gösterir.
dont-understand:
  from: 3e715a
  labels: ben | -me (olumsuzluk) | anlamak
  keywords: anlamadım, kafam karıştı, anlaşılmıyor, dil, efendim
  glosses: ja/分かりません = anlamaz
  en: «Understand» bir durum bildirir; bu yüzden tam şu anı kastetseniz de geniş zamanda kalır.
  tr: Buradaki Avrupa dillerinde ayrı bir kelime olan olumsuzluk, Türkçede fiilin ortasındaki «-mı-» ekidir. Bütün cümle tek kelimeye sığar.
  es: Fiil "entender"dir. Ortadaki e, vurgu aldığında «-ie-» olur.
  de: «Nicht» fiilden sonra gelir. Belli bir şeyi kastediyorsanız "das verstehe ich nicht" deyin.
  fr: 'Olumsuzluk iki parçalıdır: fiilin bir yanında «ne», öbür yanında «pas». «Comprends» kelimesinin sonundaki ds okunmaz.'
  it: '"Capire" fiili, "ben" ekinden önce «-isc-» alır. Az önce söylenen bir şey için "non ho capito" (anlamadım) deyin.'
  pt: Az önce söylenen şey için Brezilyalılar da bizim gibi "anlamadım" der. "Não entendo", bütün bir dil gibi kalıcı bir güçlüğe uyar.
  ja: «分かりません» hem "anlamıyorum" hem "bilmiyorum" demektir. Olumsuzluk en sonda, «-ません» içindedir.
speak-slower:
  from: b278cc
  labels: konuşmak | daha | yavaş | lütfen
  keywords: ağır ağır, tane tane, çok hızlı, yavaşlamak, anlamadım
  glosses: you = siz | en/Speak = konuşun | es/Hable = konuşun | de/Sprechen = konuşun | fr/Parlez = konuşun | it/Parli = konuşun | pt/Fale = konuşun | ja/話して = konuşun | de/langsamer = daha-yavaş
  en: «-ly» ekiyle türeyen zarflar genellikle ayrı bir «more» (daha) ile karşılaştırılır. Gündelik dilde "speak slower" da duyulur.
  tr: «Yavaş» ek almadan hem sıfat hem zarf olur; Fransızca ise "lent" ile "lentement" kelimelerini ayırır. Emir sona gelir ve «-un» ile kibarlaşır.
  es: Kibar emirde "habla", «hable» olur. Latin Amerika'nın bazı yerlerinde «despacio», "yavaş" gibi "alçak sesle" anlamına da gelir.
  de: Kelime ne kadar uzun olursa olsun "daha" anlamını «-er» verir. Kibar emirde «Sie» söylenir.
  fr: «-ment», "lente" (yavaş) sıfatını zarf yapar. "Moins vite" (daha az hızlı) da aynı ölçüde yaygındır.
  it: «Parli» kibar emirdir; arkadaşa "parla" denir. "Più piano" da denir; bu, "daha alçak sesle" anlamına da gelebilir.
  pt: Gündelik "yavaş", «devagar» kelimesidir; "lentamente" kitabi kaçar. Arkadaşlar «fale» yerine "fala" der.
  ja: Türkçedeki "lütfen"in tersine, «ください» her yere konamaz. Burada fiilin «-て» biçimini izler ve o eylemi "bana verin" demektir.
what-word-means:
  from: c61253
  labels: ne | bu | kelime | anlamına gelmek
  keywords: anlam, sözcük, çeviri, tanım, sözlük, manası
  en: '"Means" biçiminin alacağı s ekini yardımcı fiil «does» alır; asıl fiil yalın kalır.'
  tr: Buradaki Avrupa dillerinde çekimli bir fiil vardır; Türkçede mastar «demek» yüklem olur. «Ne demek» başa geçmez, sonda durur.
  es: «Qué» ardından hemen fiil gelir; bu da özneyi, «esta palabra» sözünü sona iter.
  de: «Bedeutet» bir kelimenin anlamı içindir. Bir kişinin ne demek istediği "meinen" ile sorulur.
  fr: Fransızcada kelime bir şey "demek ister". «Veut dire» ikilisi birlikte "anlamına gelir" demektir.
  it: Aslında "şey" demek olan «cosa», gündelik "ne"dir. «Significa» yerine "vuol dire" (demek istiyor) de kullanılabilir.
  pt: '"Ne" burada iki kelimedir: «o que». Brezilya''da konuşurken «essa» hem "bu" hem "şu" yerine geçer.'
  ja: Japonca «意味» (anlam) ismini kullanır ve kelimenin nasıl bir anlam olduğunu sorar.
can-repeat:
  from: 15487d
  labels: -ebilmek | siz | tekrar etmek | onu
  keywords: bir daha, yeniden, tekrarlamak, duyamadım, efendim
  glosses: do = etmek | would = geniş-zaman
  en: «That», az önce söyleneni gösterir. Türkçedeki gibi, yeterlik sorusu görünümünde bir ricadır.
  tr: «Tekrar», "etmek" ile fiil olur; «-ebil-» eki de bu yardımcıya gelir. Bazı dillerin eklediği "onu" söylenmez.
  es: 'Nesne «-lo» mastara bitişik yazılır. Başa da gelebilir: "¿lo puede repetir?".'
  de: «Können» asıl fiili sona yollar. «Wiederholen», «wieder-» (yeniden) ile «-holen» (alıp getirmek) parçalarından oluşur.
  fr: Neyi kaçırdığınız belliyse «répéter» nesne istemez. Kısaca "pardon ?" demek de aynı işi görür.
  it: İki kelime yeter. «Può» kibar "siz"i içinde taşır; arkadaşa "puoi" denir.
  pt: Brezilyalılar belli olan nesneyi çoğu kez söylemez. Çoğu kez «você» de düşer; geriye «pode repetir» kalır.
  ja: Tekrar etmek, "bir daha söylemek"tir. «もらえます», bunu bir iyilik olarak alıp alamayacağınızı sorar.
learning-spanish:
  from: ca4a93
  labels: ben | öğrenmek | İspanyolca
  keywords: dil kursu, ders, çalışmak, yeni başladım, pratik
  glosses: 'it/Sto = -im : olmak + ben'
  en: «I'm learning», "öğreniyorum" gibi, tam şu anda ders çalışmasanız da bu aylardaki uğraşınızı anlatır.
  tr: 'İngilizcede "Spanish" hem "İspanyol" sıfatı hem de dilin adıdır. Türkçe ise «-ca» ekiyle ayrı bir kelime yapar: «İspanyolca».'
  es: «Estoy» ile «-iendo», "-yorum" ekinin işini görür. Birkaç ülkede bu dile "castellano" da denir.
  de: Düz şimdiki zaman yeter. "Ich studiere Spanisch" deseniz üniversitede İspanyolca okuduğunuz anlaşılırdı.
  fr: Öğrenilen dil artikel alır; burada «l'». Dilin adı küçük harfle yazılır.
  it: Dil adı burada artikel alır; s ve bir ünsüzle başlayan kelimeden önce bu artikel "il" değil, «lo» olur.
  pt: Brezilya'da süren eylem «-ndo» ile gösterilir. Portekiz'de "estou a aprender" denir.
  ja: «スペイン語», "İspanya" ile "dil" kelimelerinden oluşur. Fiil, «勉強» (ders çalışma) ismine "ediyorum" eklenerek kurulur.
how-old:
  from: f9ccda
  labels: ne kadar | yaşlı | olmak | sen
  keywords: yaş, yaşın kaç, doğum günü, genç, kaç doğumlusun
  glosses: have = sahip | you-have = sahipsin | are = -sin
  en: «Old» (yaşlı) burada yaşlılığı değil, yaşı sorar; küçük bir çocuğa da böyle sorulur.
  tr: 'İspanyolcada yıllara sahip olunur; İngilizcede ne kadar yaşlı olunduğu sorulur. Türkçe bulunma ekini kullanır: «yaşındasın». «Kaç» sayının yerini tutar.'
  es: 'Yıllar, sahip olunan bir şeydir. Yanıtta da aynı fiil kullanılır: "tengo veinte años" (yirmi yaşındayım).'
  de: Almanca, İngilizce gibi "ne kadar yaşlısın?" diye sorar. Yanıt "ich bin zwanzig" (yirmiyim) olur.
  fr: 'Yaşa sahip olunur; samimi dilde soru sona gelir. Yanıtta "ans" (yıl) söylenmelidir: "j''ai vingt ans".'
  it: İtalyanca kaç yılınız olduğunu sorar. «Anni» kelimesindeki çift n'yi, "anne" derken olduğu gibi belirgin söyleyin.
  pt: Yaş, «tem» (sahip olmak) ile söylenir. "Qual é a sua idade?" (yaşın kaç?) diye de sorabilirsiniz.
  ja: «-歳» yaş sayma sözüdür; «何-», "kaç" gibi sayının yerinde durur. Kibar biçimi "oikutsu desu ka"dır.
born-in-canada:
  from: ab5841
  labels: ben | doğmak | -de | Kanada
  keywords: doğum yeri, doğumluyum, Kanadalı, uyruk, köken
  glosses: ja:was-born = doğdu
  en: '«Was born» edilgendir: doğuruldum. İngilizcede "doğmak" için yalın, etken bir fiil yoktur.'
  tr: İngilizce ve Almancada edilgen olan doğmak, Türkçede etkendir ve güneş için de kullanılır. Edatın yerini «-da» tutar.
  es: '"Nacer", "doğmak" gibi sıradan, etken bir fiildir. «Canadá» kelimesinde vurgu son hecededir.'
  de: «Bin» ile «geboren» yer adını arasına alır. "Wurde geboren" de yaygındır; tarih verirken genellikle o kullanılır.
  fr: «Canada» erildir ve «au» alır; dişil ülke adları "en" alır. Erkekler "né" yazar.
  it: Bu geçmiş zaman "olmak" ile kurulur; bu yüzden «nata» konuşana uyar. Erkekler "nato" der.
  pt: Ülke adlarının çoğu artikel alır. «No» olumsuzluk değil, "em" (-de) ile "o" artikelinin kaynaşmasıdır.
  ja: «で», "-de" gibi olayın geçtiği yerden sonra gelir. «カナダ» gibi yabancı adlar katakana ile yazılır.
where-you-live:
  from: 24f017
  labels: nerede | sen | oturmak (yaşamak)
  keywords: ev, adres, mahalle, semt, yaşıyorsun, ikamet
  glosses: ja/どこ = nere
  en: «Live» hem bir yerde oturmayı hem hayatta olmayı anlatır; Almanca ve Fransızca burada oturmaya özgü bir fiil kullanır.
  tr: 'İngilizce ve İspanyolca "yaşamak" der. Türkçe ise sandalyede oturmakla aynı fiili kullanır: «oturuyorsun».'
  es: «Dónde» soru sorduğu için vurgu işareti alır. Arjantin'de fiil "vivís" olur.
  de: «Wohnst», "oturmak" gibi adresle ilgilidir. "Leben" ise hayatta olmayı da içeren geniş anlamda yaşamaktır.
  fr: Samimi Fransızcada «où» sonda, yanıtın geleceği yerde kalır. Aksan işareti olmayan "ou", "ya da" demektir.
  it: «Abiti» kelimesinde vurgu ilk hecededir. "Habitat" kelimesiyle aynı köktendir.
  pt: «Mora», "morar" (bir yerde oturmak) fiilindendir. "Morre" (ölür) ile karıştırmayın.
  ja: «住んでる», "sunde iru" sözünün konuşmadaki kısa biçimidir. Sondaki «の» dostça bir soru yapar.
like-reading:
  from: ccb5ba
  labels: ben | sevmek | okumak
  keywords: kitap, hobi, hoşlanmak, boş zaman, ilgi alanı
  glosses: pt/gosto = hoşlanmak | pt/de = -den
  en: «-ing», "-ma" eki gibi fiili bir uğraşın adına çevirir. "I like to read" de hemen hemen aynı anlamdadır.
  tr: «-ma-» fiili isim, «-yı» da nesne yapar; İspanyolca, Fransızca ve İtalyanca yalın mastarla yetinir. Hoşlanmak ile sevmek için tek fiil yeter.
  es: '"Okumak hoşuma gider" sözündeki gibi özne okumaktır. Fiil bu yüzden "gusto" değil, «gusta» olur.'
  de: '"Sevmek" fiili gerekmez. Yapmaktan hoşlandığınız işe «gern» (seve seve) eklemeniz yeter.'
  fr: «Aime», bir uğraştan önce hoşlanmayı, bir kişiden önce sevgiyi ya da aşkı anlatır.
  it: Okumak "hoşunuza gider". «Leggere» gibi bir mastarla «piace» tekil kalır.
  pt: «Gosto», "-den hoşlanmak" gibi, isim de olsa fiil de olsa sevilen şeyden önce «de» ister.
  ja: Cümlede fiil yoktur. «好き», "sevilen" anlamında bir sıfattır; «読書» ise kitap okuma demektir.
play-guitar:
  from: 6b7caf
  labels: ben | çalmak | artikel | gitar
  keywords: müzik, enstrüman, çalgı, hobi, müzisyen, grup
  glosses: en/play = oynamak | de/spiele = oynamak | fr/joue = oynamak
  en: «The» belli bir gitarı göstermez. Çalgı adları bu artikeli alabilir; spor adları "play" ardından almaz.
  tr: İngilizce, Almanca ve Fransızcada çalgı da oyun gibi "oynanır". Türkçe ise zil ve hırsızlık için de kullandığı "çalmak" fiilini seçer.
  es: '«Toco», "dokunuyorum" anlamına da gelir. Türkçedeki gibi oyun ve spor için ayrı bir fiil vardır: "jugar".'
  de: Çalgı adı burada artikel almaz. «Spiele» müzik, oyun ve oyunculuk için aynı biçimde kullanılır.
  fr: Çalmak ile oynamak aynı fiildir; çalgıdan önce «de», oyun ya da spordan önce "à" gelir.
  it: Çalgıdan "ses çıkarırsınız". «Suono» isim olarak da "ses" demektir; oyunlar için "giocare" kullanılır.
  pt: Brezilya'da «violão» akustik gitar, "guitarra" elektro gitardır. «Toco», "dokunuyorum" anlamına da gelir.
  ja: Fiil çalgıya göre değişir. «弾く» telli ve tuşlu çalgılar içindir; flüt "üflenir", davula "vurulur".
weekend-how:
  from: 927833
  labels: nasıl | idi | senin | hafta | son
  keywords: cumartesi, pazar, nasıl geçti, tatil, neler yaptın
  en: «How was» bir döküm değil, kısa bir değerlendirme bekler. "Good, thanks" (iyiydi, sağ ol) tam bir yanıttır.
  tr: Buradaki Avrupa dillerinde ayrı bir fiil olan "idi", Türkçede «-dı» ekidir ve doğrudan soru kelimesi "nasıl" üzerine gelir.
  es: «Fin de semana» sözünde sıra Türkçenin tersidir; arkadaşlar kısaca "finde" der. İspanya'da söze "qué tal" ile başlamak yeğlenir.
  de: «War», "idi" demektir. Birleşik kelime, "Woche" (hafta) ile "Ende" (son) arasına bir n alır.
  fr: Samimi Fransızca önce "nasıldı" diye sorar, özneyi sonra söyler. «Week-end» İngilizceden alınmıştır.
  it: İtalyanca hafta sonunun nasıl "gittiğini" sorar; kimin olduğu bellidir. «Weekend» yerine "fine settimana" da denir.
  pt: «Foi» hem "olmak" hem "gitmek" fiilinin geçmişidir; soru aynı anda "nasıldı" ve "nasıl gitti" demektir.
  ja: «週末», "hafta" ve "son" karakterleriyle yazılır. «だった», "deshita" (idi) kelimesinin samimi biçimidir.
have-cat:
  from: ac6e08
  labels: ben | sahip olmak | bir | kedi
  keywords: evcil hayvan, yavru kedi, beslemek, pisi, sahiplenmek
  glosses: I-have = sahibim | it/Ho = sahibim
  en: '"Kedim var" yerine «have» (sahip olmak) kullanılır; tek bir kediden söz edildiği için «a» gerekir. İngilizler çoğu kez "I''ve got a cat" der.'
  tr: Buradaki Avrupa dillerinde özne siz olursunuz ve kediye "sahip olursunuz". Türkçede özne kedidir; siz yalnızca «-m» ekindesiniz.
  es: «Un gato» erkek kedi ya da genel olarak kedidir. Dişiyse "una gata" deyin.
  de: Genel kelime «Katze» dişildir. Erkek kediye "Kater" denir; bu, "akşamdan kalmalık" anlamına da gelir.
  fr: «Chat» kelimesindeki t okunmaz. "Dans la gorge" (boğazımda) eklerseniz sesinizin kısıldığını söylemiş olursunuz.
  it: «Ho» kelimesindeki h okunmaz. Yazıda onu "ya da" anlamındaki "o" kelimesinden ayırır.
  pt: «Um», Türkçedeki "bir" gibi hem artikel hem sayıdır. Brezilya argosunda «gato» yakışıklı erkek de demektir.
  ja: 'Evcil hayvan için "beslemek" gibi ayrı bir fiil vardır: "kau". «猫» tek kedi mi, birkaç kedi mi olduğunu göstermez.'
your-number:
  from: 8d587a
  labels: vermek | bana | senin | numara
  keywords: telefon, cep, iletişim, aramak, mesaj atmak
  glosses: me = bana | pass = uzat | en/Give = ver | de/Gib = ver | fr/Donne = ver
  en: Fiilin hemen ardındaki «me», edat almadan "bana" demektir. Tek başına «number», telefon numarası diye anlaşılır.
  tr: Buradaki Avrupa dillerinde ayrı yazılan "senin", «numaranı» içindeki «-n-» ekidir; ardından «-ı» gelir. Emir «ver» sondadır.
  es: «-me» emre bitişik yazılır. Vurgu işareti olmayan «tu» "senin", "tú" ise "sen" demektir.
  de: '"Geben" fiilinin ünlüsü emirde değişir: «gib». «Nummer» ile "Zahl" arasındaki fark, numara ile sayı arasındaki gibidir.'
  fr: Olumlu emirden sonra "me", «moi» olur ve kısa çizgiyle bağlanır. Miktar bildiren sayıya «numéro» değil, "nombre" denir.
  it: 'Kısa emir "da''", «-mi» zamirinin m''sini ikizleştirir. İyelik kelimesi artikelle gelir: «il tuo».'
  pt: Numarayı size "geçirmesini" istersiniz. Brezilya'da söze «me» ile başlanır; Portekiz'de "dá-me" denir.
  ja: Numara için "vermek" yerine "söylemek" denir. «教えて», "öğretmek" anlamına da gelen fiildendir.
know-each-other:
  from: 0a5d15
  labels: siz | tanımak | birbirini
  keywords: tanışmak, tanıştırmak, tanıdık, arkadaş, tanıştınız mı
  glosses: ja/お知り合い = HON-tanıdık | ja/です = -dir
  en: «You» hem "sen" hem "siz"dir; birden çok kişiye sorduğunuzu yalnızca «each other» gösterir.
  tr: 'İngilizcedeki "each other" (birbirini) sözünün işini burada tek harf görür: «-ş-», "tanımak" fiilini "tanışmak" yapar.'
  es: «Se», çoğul fiille "birbirini" anlamına gelebilir. İspanya'da arkadaşlara "¿os conocéis?" diye sorulur.
  de: «Sich» hem "kendinizi" hem "birbirinizi" demektir. «Kennen» ile "wissen" farkı, tanımak ile bilmek farkı gibidir.
  fr: Kelimenin yinelenmesi hata değildir. İlk «vous» öznedir, ikincisi "birbirinizi" demektir.
  it: «Vi» "birbirinizi", «-ete» ise çoğul "siz" demektir. Aynı biçim arkadaşlara da yabancılara da söylenir.
  pt: «Vocês» çoğul "siz"dir. "Conhecer" kişileri ve yerleri tanımak, "saber" ise bilmektir.
  ja: Kelimesi kelimesine "ikiniz tanıdık mısınız?" diye sorarsınız. Bu isim, «知り» (tanı) ile "-ş-" ekinin işini gören «合い» parçasından oluşur.
favorite-movie:
  from: ee89fb
  labels: ne | olmak | senin | en sevilen | film
  keywords: favori, sinema, en iyi, beğenmek, gözde
  en: «Favorite» zaten "en sevilen" demektir; ayrıca "en" istemez. İngilizler "favourite" yazar ve "film" demeyi yeğler.
  tr: 'Buradaki Avrupa dillerindeki tek sıfatın yerinde küçük bir yan cümle vardır: «en sevdiğin». "Senin" anlamı da onun içindedir.'
  es: «Cuál» (hangisi) birçok şey arasından birini seçtirir. "Qué es" bir tanım isterdi.
  de: '"Sevgili" kelimesinden gelen «Lieblings-», hemen her isme eklenip "en sevilen" anlamını verir.'
  fr: Kime sorarsanız sorun, «quel», «ton» ve «préféré» eril «film» kelimesine uyar.
  it: «Qual è» kesme işaretsiz yazılır. «Preferito» sıfatı isimden sonra gelir.
  pt: '«Favorito» isimden sonra gelir. Hızlı konuşmada «é» çoğu kez düşer: "qual o seu".'
  ja: «一番» aslında "bir numara" demektir ve "en" yerine geçer. Samimi soru, Türkçedeki gibi fiilsiz, «何» (ne) ile bitebilir.
cannot-dance:
  from: 293274
  labels: ben | -me (olumsuzluk) | bilmek | dans etmek
  keywords: dans edemem, oynamak, parti, kulüp, düğün
  glosses: to = -mek | I-know = biliyorum
  en: Beceri anlatılırken «know» ardından «how» (nasıl) gerekir. Daha kısa olan "I can't dance" de aynı şeyi söyler.
  tr: İngilizcedeki "dance" fiilinin yerinde bir isimle yardımcı fiil vardır. «Etmeyi» bu sözü isimleştirip nesne yapar.
  es: «Sé» ile mastar, Türkçedeki gibi "yapmayı bilmek" demektir. "No puedo bailar" bir engeliniz olduğunu anlatırdı.
  de: «Kann» öğrenilmiş beceriler için de kullanılır; cümle hem "bilmiyorum" hem "şu an edemem" demek olabilir.
  fr: «Sais» (biliyorum) ardından doğrudan mastar gelir. Olumsuzluk yalnızca ilk fiili sarar.
  it: Beceriler için «so» (biliyorum) kullanılır. «Ballare» gündelik danstır; "danzare" sahneyi düşündürür.
  pt: «Sei», "saber" (bilmek) fiilinin düzensiz "ben" biçimidir. «Dançar» kelimesindeki ç, Türkçenin tersine s okunur.
  ja: Tek fiil yeter. "Odoru" (dans etmek), "odoreru" (dans edebilmek) olur; «-ない» de olumsuzluğu ekler.
city-beautiful:
  from: 6e6e3f
  labels: bu | şehir | olmak | güzel
  keywords: kent, harika, muhteşem, iltifat, gezi
  en: İngilizcede de Türkçedeki gibi isimlerin cinsiyeti yoktur; «this» ve «beautiful» cinsiyete göre değişmez.
  tr: '"Olmak" fiili gerekmez. Almanca ve Portekizce daha güçlü bir sıfat seçerken Türkçe «güzel» kelimesini «çok» ile pekiştirir.'
  es: «-dad» ile biten isimler dişildir; «esta» ve «hermosa» buna uyar. «Es», güzelliği kalıcı bir nitelik olarak sunar.
  de: «Wunder-» (mucize), «-schön» (güzel) sıfatını pekiştirir. «Ist» ardından sıfat, cinsiyet eki almaz.
  fr: «Belle», "beau" sıfatının dişilidir ve «ville» kelimesine uyar. Aynı isim kasaba için de şehir için de kullanılır.
  it: «-issima», "çok" demektir; İtalyanlar överken bunu bol bol kullanır. «Città» kelimesinde vurgu son ünlüdedir.
  pt: «Linda», "bonita" (güzel) kelimesinden daha güçlüdür. «Cidade» dişil olduğu için «-a» ile biter.
  ja: Sondaki «ね», "değil mi" gibi dinleyeni onaylamaya çağırır. «きれい» hem "güzel" hem "temiz" demektir.
come-with-us:
  from: 83b153
  labels: gelmek | ile | biz
  keywords: katılmak, davet, birlikte, beraber, sen de gel
  glosses: us = biz | en/Come = gel | es/Ven = gel | de/Komm = gel | fr/Viens = gel | it/Vieni = gel | pt/Vem = gel | ja/おいで = gel
  en: Edattan sonra "we", «us» olur. Dinleyen size katılacağı için, "go" (git) yerine, Türkçedeki gibi «come» (gel) denir.
  tr: Buradaki Avrupa dillerindeki edatın yerinde «-le» eki vardır; zamir ondan önce "bizim" olur. Fiil de başta değil, sondadır.
  es: «Nosotros» edattan sonra da değişmez. Yalnızca kadınlardan oluşan bir grup "nosotras" der.
  de: «Mit», «uns» olmadan da kullanılabilir. Tek başına «komm mit», "sen de gel" demektir.
  fr: Arkadaşlar "biz" yerine çoğu kez "on" der; ama «avec» gibi bir edattan sonra «nous» gerekir.
  it: «Vieni», "geliyorsun" da demektir; ses yükselirse cümle "bizimle geliyor musun?" sorusuna döner.
  pt: «A gente» (insanlar), Brezilya'da gündelik "biz"dir. Resmî dilde "bizimle" için "conosco" denir.
  ja: «一緒に» (birlikte) varken "biz" demeye gerek kalmaz. «おいで», arkadaşlara ve çocuklara söylenen sıcak bir "gel"dir.
who-won:
  from: 9eab78
  labels: kim | kazanmak | artikel | maç
  keywords: skor, sonuç, galip, futbol, yendi, spor
  glosses: de:won = kazanmış | fr:won = kazanmış | it:won = kazanmış
  en: Soru kelimesi öznenin kendisiyse "did" gerekmez. «Won», "one" (bir) ile aynı okunur.
  tr: Buradaki Avrupa dillerinde soru kelimesi baştadır; Türkçede «kim», vurgu yeri olan fiilin önünde durur. «Maçı» kelimesinin eki artikelin işini görür.
  es: Spor maçı «partido», iskambil ya da satranç oyunu "partida"dır. «Ganó», "kazandı" gibi para için de kullanılır.
  de: «Wer», "kim" demektir. «Hat» ile «gewonnen» nesnenin çevresinde bir çerçeve kurar.
  fr: 'Bu geçmiş zaman yardımcı fiille kurulur: «a gagné». Tek bir karşılaşmaya "jeu" değil, «match» denir.'
  it: «Vinto», "vincere" fiilinin düzensiz ortacıdır. «Partita» kelimesinin sonuna dikkat edin; "partito" siyasi partidir.
  pt: «Ganhou» burada "kazandı" demektir. Aynı fiil para kazanmak ve hediye almak için de kullanılır.
  ja: İki takım varsa "kim" değil, «どっち» (hangisi) diye sorulur. Samimi konuşmada konu söylenir ve kısa bir durak verilir.
what-studying:
  from: 27070f
  labels: ne | sen | okumak (öğrenim)
  keywords: üniversite, bölüm, öğrenci, fakülte, eğitim
  glosses: are = -sin
  en: «You» fiili ikiye böler. Bir öğrenciye sorulduğunda bu soru çoğu kez bölümü öğrenmek içindir.
  tr: İngilizce ve Almanca burada öğrenim için ayrı bir fiil kullanır. Türkçede «okuyorsun» hem bölümü hem eldeki kitabı sorabilir.
  es: 'Düz şimdiki zaman kişinin alanını sorar. İspanyolca, "istasyon" kelimesindeki gibi baştaki st önüne bir ünlü koyar: «estudias».'
  de: «Studierst» burada yükseköğrenimi sorar. Ders çalışmak ve sınava hazırlanmak "lernen" ile söylenir.
  fr: «Est-ce que», soru eki gibi soruyu belli eder; böylece «tu étudies» olağan sırasını korur.
  it: '"Studiare" fiilinin gövdesi zaten i ile biter; bu yüzden «studi», "sen" için ikinci bir i almaz.'
  pt: '«O que», iki kelimelik bir "ne"dir. Konuşurken sona da gidebilir: "você estuda o quê?".'
  ja: «何» (ne), her nesne gibi «を» alır. Sondaki «の», devamını merak ettiğinizi gösterir.
used-to-soccer:
  from: 020563
  labels: ben | eskiden | oynamak | futbol
  keywords: top oynamak, spor, geçmiş, hobi, takım, halı saha
  glosses: to = -mek | de:played = oynamış
  en: «Used to», "-rdı" gibi bitmiş bir alışkanlığı anlatır. Bu anlamda yalnızca geçmiş için kullanılır; "kullanmak" fiiliyle anlamca ilgisi yoktur.
  tr: «-rdı-», geniş zamanla geçmişi birleştirerek eski alışkanlığı anlatır; Almancada böyle bir biçim yoktur. «Eskiden» bunu pekiştirir.
  es: «-aba», "-rdı" gibi geçmişteki alışkanlığı, «antes» ise bittiğini gösterir. İspanya ve Arjantin'de "jugaba al fútbol" denir.
  de: Almancada "-rdı" gibi bir biçim yoktur; işi «früher» (eskiden) görür. O başta olunca «ich», «habe» arkasına geçer.
  fr: «Jouais», "oynardım" gibi geçmişteki alışkanlıkların zamanıdır. «Foot», "football" kelimesinin gündelik kısasıdır.
  it: Futbola «calcio», yani "tekme" denir. Fiildeki «-av-», bunu düzenli olarak yaptığınızı gösterir.
  pt: «Jogava» alışkanlığı anlatır; tek bir maç için "joguei" denirdi. Brezilyalılar "jogar bola" (top oynamak) da der.
  ja: Japoncada futbol "yapılır". «昔» eski çağlar da olabilir, kendi okul yıllarınız da.
you-are-right:
  from: 58c57d
  labels: sen | olmak | haklı
  keywords: doğru, katılıyorum, aynen, kesinlikle, hakkın var
  glosses: have = sahip | you-have = sahipsin | de/recht = hak
  en: «Right» burada kişiyi niteler. «You're», "your" (senin) ile aynı okunur.
  tr: Almanca "hakkın var", Fransızca "aklın var" der. Türkçede "hak", «-lı-» ve «-sın» tek kelimede birleşir; fiil gerekmez.
  es: Haklı olmak, "akla sahip olmak" diye söylenir. "Yerden göğe haklısın" demek için "tienes toda la razón" deyin.
  de: Almancada "hakkın var" denir. "Richtig" doğru yanıt içindir; "haklısın" anlamında "du bist richtig" denmez.
  fr: 'Haklı olmak "akla sahip olmak" diye söylenir; bu kalıpta artikel kullanılmaz. Haksız olmak da böyle kurulur: "tu as tort".'
  it: Haklı kişi «ragione» (akıl) sahibidir. Doğru yanıt için ise "giusta" denir.
  pt: «Tem razão», "aklın var" demektir. Brezilyalılar "você está certo" da der; kadına "certa" denir.
  ja: Japonca kişiyi değil, sözü onaylar. «その通り», "aynen öyle" demektir.
only-joking:
  from: 64df50
  labels: ben | sadece | şaka yapmak
  keywords: şakaydı, takılmak, dalga geçmek, ciddi değilim, espri
  glosses: ja/冗談 = şaka | de/Spaß = şaka
  en: «Only», fiilin iki parçası arasına girer. Amerikalılar çoğu kez kısaca "just kidding" der.
  tr: İngilizcede tek fiil varken Türkçede şaka "yapılır". İngilizcenin yardımcı fiille kurduğu zamanı «-ıyordu-» ekleri verir.
  es: «Bromeando», "broma" (şaka) kelimesinden gelir. Anlatılan fıkraya ise "chiste" denir.
  de: Türkçedeki gibi şaka "yapılır"; «Spaß» başka yerde "eğlence" de demektir. Kısaca «Spaß» demek de yeter.
  fr: Fransızca sona «c'est tout» (hepsi bu) ekler. «-ais» eki "-yordum" anlamını verir.
  it: «Scherzando», müzikte "şakacı bir havayla" demek olan terimle aynı kelimedir. Kısaca "scherzavo" da denebilir.
  pt: «Brincando», çocukların oyun oynaması için de kullanılır. Konuşurken «estava» kısalıp "tava" olur.
  ja: Konuşan cümleden çıkar; bunun yalnızca bir şaka olduğu söylenir. «よ», inanmış olan kişiye bunu vurgular.
how-pronounce:
  from: 328315
  labels: nasıl | o | telaffuz etmek
  keywords: telaffuz, okunuş, söyleniş, aksan, ses
  glosses: one = insan | it/pronuncia = telaffuz-eder | es/pronuncia = telaffuz-eder | pt/pronuncia = telaffuz-eder | fr/prononce = telaffuz-eder | en/pronounced = telaffuz-edilmiş
  en: 'Edilgen yapı burada, Türkçedeki gibi, söyleyeni belirsiz bırakır. Fiilin isim biçimi bir o eksik yazılır: "pronunciation".'
  tr: İngilizce nasıl telaffuz edildiğini, Türkçe nasıl okunduğunu sorar. İngilizcenin yardımcı fiille kurduğu edilgenlik «-n-» ekindedir.
  es: Kelime "kendini telaffuz eder". «Se», edilgen ek gibi, yapanı anmadan konuşmanın olağan yoludur.
  de: Telaffuz etmek "dışarı konuşmak"tır; «aus» ayrılıp sona gider. «Man» genel olarak insanlar demektir.
  fr: Dönüşlü «se prononce», edilgenin yerini tutar. «Ça», gösterdiğiniz kelimedir.
  it: «Si», söyleyeni belirsiz bırakır. Aynı kalıpla "come si scrive?" (nasıl yazılır?) diye de sorulur.
  pt: Soru kelimesi «se» zamirini fiilin önüne çeker. «Pronuncia» kelimesinde sondaki i'yi vurgulayın; "pronúncia" isimdir.
  ja: '«発音», "ses çıkarmak" diye yazılır; «します» onu fiil yapar. Kanji için, Türkçedeki gibi nasıl okunduğunu sorun: "yomimasu".'
come-often:
  from: 3386eb
  labels: sen | gelmek | buraya | sık
  keywords: müdavim, flört, tanışma, bar, sık sık
  glosses: ja/ここ = bura
  en: Geniş zaman alışkanlığı sorar. Bu soru aynı zamanda ünlü bir tanışma klişesidir.
  tr: 'Türkçe yönü ekle ayırır: "burada" değil, «buraya»; İngilizce ve Fransızcada ikisi aynı kelimedir. «-ir» alışkanlığı gösterir.'
  es: Aslında "izlenmiş" demek olan «seguido», Latin Amerika'da "sık" anlamındadır. İspanya'da "a menudo" denir.
  de: Hareket fiili «hierher» (buraya) ister. Yalın "hier" ise "burada" demektir.
  fr: «Souvent» fiilin hemen ardına, yerden önce gelir. Soru için sesi yükseltmek yeter.
  it: «Spesso» genellikle fiili doğrudan izler. Aynı kelime sıfat olarak "kalın" demektir.
  pt: Kalıpta «sempre» (hep), "düzenli olarak" anlamındadır. Brezilyalılar da bunu bir tanışma klişesi olarak bilir.
  ja: '«よく» hem "iyi" hem "sık" demektir. İki ek üst üste gelir: yön için «に», konu için «は».'
beer-on-me:
  from: 9b2be5
  labels: ben | ısmarlamak | sana | bir | bira
  keywords: içki, benden, ikram, bar, hesap benden
  glosses: en/buy = satın-almak
  en: «'ll», o anda yapılan bir teklifi gösterir. «Buy» (satın almak) fiilinin hemen ardındaki «you», "sana" demektir.
  tr: İngilizce "satın almak", Fransızca "sunmak", Portekizce "ödemek" der; Türkçede bu iş için "ısmarlamak" vardır. Teklifi «-yayım» eki yapar.
  es: 'Birini "davet etmek", hesabını ödemektir. İspanya''da bir edat eklenir: "te invito a una cerveza".'
  de: Ismarlamak, "dışarı vermek"tir. "Ausgeben" fiili ikiye ayrılır; «aus» sona kadar bekler.
  fr: «Offre» hediye etmek demektir; kimin ödeyeceği bellidir. Arkadaşlar "je te paie une bière" de der.
  it: Ismarlamak, "ikram etmek" fiiliyle söylenir. Kasada "offro io", "benden" demektir.
  pt: Birine bira "ödersiniz", hem de şimdiki zamanla. Brezilyalılar "você" dedikleri kişiye de «te» der.
  ja: «おごる», tam olarak "ısmarlamak" demektir. «ビール» kelimesinin ünlüsünü uzatın; kısa "biru" binadır.
dont-know-either:
  from: d48c8c
  labels: ben | -me (olumsuzluk) | bilmek | de
  keywords: fikrim yok, bilmem, emin değilim, haberim yok, bilgim yok
  glosses: ja/知らない = bilmez
  en: Olumsuz cümlede "too" (de) yerini «either» kelimesine bırakır; o da sonda durur.
  tr: İngilizce ve İspanyolca olumsuz cümlede başka bir kelimeye geçer; Türkçede «de» değişmez. Ardına geleceği bir kelime gerektiği için «ben» söylenir.
  es: «Tampoco» hem olumsuzluğu hem "de" anlamını taşır. Fiilden önce gelince ayrıca "no" eklenmez.
  de: 'Almanca, Türkçe gibi "de" ile olumsuzluğu birlikte kullanır: «auch nicht». «Weiß», "beyaz" kelimesiyle aynı yazılır.'
  fr: Olumsuz cümlede "aussi" (de) yerine «non plus» gelir. Kısa yanıt "moi non plus" (ben de) olur.
  it: '«Io» vurgu için sona geçer. İtalyanca olumsuzluğu ikiler: hem «non» hem "neanche" kullanılır.'
  pt: «Também não», "de değil" demektir. Fiili atarsanız olumsuz bir söze verilen "ben de" yanıtı kalır.
  ja: «も», tıpkı "de" gibi olumlu cümlede de olumsuzda da aynıdır. Ardına geleceği bir kelime ister; bu yüzden «私» atılamaz.
my-name-is:
  from: 045cc0
  labels: benim | ad | olmak | Ana
  keywords: isim, ismim, tanışmak, kendini tanıtmak, ben
  glosses: I-call = çağırırım
  en: İngilizce de «name» (ad) kelimesini özne yapar ama araya «is» koyar. Rahat bir ortamda "I'm Ana" yeter.
  tr: Birkaç dil "kendimi Ana diye çağırırım" der. Türkçede "benim" «-ım» ekindedir ve fiil gerekmez.
  es: Kendinizi Ana diye "çağırırsınız". "Mi nombre es Ana" (adım Ana) da doğrudur ama daha resmîdir.
  de: «Heiße», "adım ...-dır" anlamını tek kelimeyle verir. Soyadıyla birlikte "mein Name ist" de yaygındır.
  fr: Kendinizi Ana diye "çağırırsınız"; "me", ünlüden önce «m'» olur. O olmasa Ana adında birini çağırıyor olurdunuz.
  it: «Mi chiamo», "kendimi çağırırım" demektir; "ben", «-o» ekindedir. Buradaki ch, k okunur.
  pt: Konuşan kadın olsa da «meu», eril «nome» kelimesine uyar. "Eu me chamo Ana" da diyebilirsiniz.
  ja: «申します» alçak gönüllü bir "demek" fiilidir; «と», "diye" gibi adı ona bağlar. Kendi adınıza asla "-san" eklemeyin.
dont-speak-german:
  from: df4569
  labels: ben | -me (olumsuzluk) | konuşmak (dil) | Almanca
  keywords: dil, konuşamıyorum, anlamıyorum, yabancıyım, Almancam yok
  en: '"Not", «speak» fiilini tek başına olumsuz yapamaz; yardımcı "do" fiiline yaslanır ve ikisi «don''t» diye kısalır.'
  tr: İngilizce ve Almanca "konuşmuyorum" der; Türkçede bu bir tercih gibi duyulabileceği için «bilmiyorum» denir.
  es: «No» doğrudan fiilin önüne gelir. «Hablo» kelimesindeki h okunmaz; «alemán» küçük harfle yazılır.
  de: Almanca burada olumsuzluğu fiile değil, isme koyar. «Kein», "nicht" kelimesinin yerini alır.
  fr: «Ne» ile «pas» fiili sarar. «Parle» ardından dil adı artikel istemez.
  it: Ülkenin adı "Germania"dır ama dili «tedesco» olur; bu kelime "Deutsch" ile uzaktan akrabadır.
  pt: «Não» hem "hayır" hem "değil" demektir ve fiilden önce gelir. «Alemão» ile uyaklıdır; ikisi de genizden söylenen «-ão» ile biter.
  ja: Konuşamadığınızı söylersiniz. «は» Almancayı ayırır ve başka bir dilin işe yarayabileceğini sezdirir.
say-in-english:
  from: 80e452
  labels: nasıl | söylemek | bu | -de | İngilizce
  keywords: çeviri, çevirmek, İngilizcesi ne, karşılığı, kelime
  glosses: one = insan
  en: «You» burada dinleyen değil, genel olarak insanlardır. Bu soruda «say» ile "ne" değil, «how» (nasıl) kullanılır.
  tr: «Söylenir» içindeki «-n-» söyleyeni siler; İngilizce burada "you", Almanca "man" zamirini kullanır. «Nasıl» başta değil, fiilin önündedir.
  es: «Se dice» (kendini söyler), "söylenir" demektir. Sormak istediğiniz kelimeyi «esto» yerine koyun.
  de: 'Bir dilin "üzerinde" söylenir: «auf». «Man» genel olarak insanlardır; "Mann" (adam) ile karıştırmayın.'
  fr: «On» genel olarak insanlardır ve soruda fiilden sonra gelir. «Dit» kelimesinin genellikle okunmayan t'si onun önünde okunur.
  it: «Si dice», "söylenir" demektir. "Bu" yerine elinizle göstermeniz yeter; ya da kelimeyi «dice» ardına koyun.
  pt: «Se diz», "söylenir" demektir. Brezilyalılar konuşurken çoğu kez "como fala isso em inglês?" diye sorar.
  ja: Japonca "nasıl" değil, "ne denir" diye sorar; «と» söylenen sözü gösterir. «で», dili bir araç olarak sunar.
