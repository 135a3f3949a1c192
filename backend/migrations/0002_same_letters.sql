-- Stored search terms take the spelling that `foldText` gives: katakana, and Arabic yeh and kaf.
UPDATE "members" SET "search" = translate(
	"search"::text,
	'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ' || U&'\06CC\0649\06A9',
	'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ' || U&'\064A\064A\0643'
)::tsvector
WHERE "search"::text ~ '[\u3041-\u3096\u06CC\u0649\u06A9]';
