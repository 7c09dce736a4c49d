const mock = require('@gorhom/bottom-sheet/mock');

// The bundled mock never reports that a sheet has closed.
class BottomSheetModal extends mock.BottomSheetModal {
  dismiss() {
    this.props.onDismiss?.();
  }
}

module.exports = { __esModule: true, ...mock, BottomSheetModal };
