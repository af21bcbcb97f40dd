// The baseline of server/benchmarks/auctions/reduce: JSON.parse, then the same reduction and the same output.
const { readFileSync } = require('node:fs');

const BULK_QUANTITY = 100;

function addListing(book, price, quantity) {
    const { levels } = book;
    book.totalQuantity += quantity;
    if (book.levelQuantity >= BULK_QUANTITY && price > book.highestPrice) {
        return;
    }
    let index = 0;
    while (index < levels.length && levels[index].price < price) {
        index++;
    }
    if (levels[index]?.price !== price) {
        levels.splice(index, 0, { price, quantity: 0 });
    }
    levels[index].quantity += quantity;
    book.levelQuantity += quantity;
    while (book.levelQuantity - levels.at(-1).quantity >= BULK_QUANTITY) {
        book.levelQuantity -= levels.pop().quantity;
    }
    book.highestPrice = levels.at(-1).price;
}

const books = new Map();
for (const row of JSON.parse(readFileSync(process.argv[2], 'utf8')).auctions) {
    const price = row.buyout ? Math.ceil(row.buyout / row.quantity) : row.unit_price;
    if (!price) {
        continue;
    }
    // A negative key is a pet species, which keeps the keys small integers.
    const key = row.item.pet_species_id ? -row.item.pet_species_id : row.item.id;
    let book = books.get(key);
    if (!book) {
        book = { levels: [], levelQuantity: 0, totalQuantity: 0, highestPrice: 0 };
        books.set(key, book);
    }
    addListing(book, price, row.quantity);
}

let checksum = 0;
for (const { levels, levelQuantity, totalQuantity } of books.values()) {
    checksum += levels[0].price + levels[0].quantity + totalQuantity;
    let remaining = levelQuantity >= BULK_QUANTITY ? BULK_QUANTITY : 0;
    for (const level of levels) {
        const quantity = Math.min(level.quantity, remaining);
        checksum += quantity * level.price;
        remaining -= quantity;
    }
}
process.stdout.write(`${checksum} ${process.resourceUsage().maxRSS}\n`);
